import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { selectLocalValue, setLocalValue } from '../../store/localValues';
import { NOTIFICATION_PERMISSION } from '../../store/reminders';

/** Returns a function that resolves to whether notifications are allowed. It asks the user only once. */
export function useCheckPermission(): (options: { canRequest: boolean }) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { pushService } = useServices();
  const showToast = useShowToast();

  return async ({ canRequest }) => {
    const previousStatus = selectLocalValue(store.getState(), NOTIFICATION_PERMISSION);
    const isUnrequested = previousStatus === 'unrequested';
    if (isUnrequested && !canRequest) {
      return false;
    }
    const isGranted = await (isUnrequested ? pushService.register() : pushService.hasPermission());
    const status = isGranted ? 'granted' : 'denied';
    if (status !== previousStatus) {
      setLocalValue(store, NOTIFICATION_PERMISSION, status);
    }
    if (isUnrequested && !isGranted) {
      showToast({
        message: t('reminders.deniedToast'),
        actions: [{ label: t('reminders.allow'), onPress: () => pushService.openSettings() }],
      });
    }
    return isGranted;
  };
}
