import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/ToastProvider';
import { useServices } from '../context/ServicesContext';

/** Returns a function that copies text to the clipboard and says so. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message: t('common.copied') });
  };
}
