import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/IconButton';
import type { CaptureDefaults } from './useCaptureForm';
import { useOpenCapture } from './useOpenCapture';

/** The action of the floating Capture button. */
export function useCaptureAction(defaults: CaptureDefaults): Action {
  const { t } = useTranslation();
  const openCapture = useOpenCapture();
  return { icon: 'plus', label: t('capture.title'), onPress: () => openCapture(defaults) };
}
