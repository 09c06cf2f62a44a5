import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useShowToast } from '../components/ToastProvider';

/** Returns a function that opens a URL outside the app and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return url => {
    Linking.openURL(url).catch(() => showToast({ message: t('common.openLinkFailed') }));
  };
}
