import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useShowToast } from '../../components/ToastProvider';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceProvider';
import { toDateString } from '../../domain/dates';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectRemindersToNotify } from '../../store/reminders';
import { buildNotifications } from './buildNotifications';
import { reconcileReminders } from './reconcileReminders';
import { useCheckPermission } from './useCheckPermission';
import { useOpenTarget } from './useOpenTarget';

/** Batches the changes of a sync or of continuous typing. */
const RECONCILE_DELAY_MS = 400;

/** Keeps the device's reminders in step with the store, and opens the item of a pressed one. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const { pushService } = useServices();
  const formatters = useFormatters();
  const showToast = useShowToast();
  const checkPermission = useCheckPermission();

  const openTarget = useEffectEvent(useOpenTarget());
  useEffect(() => pushService.subscribeToPresses(target => openTarget(target)), [pushService]);

  const updateDevice = useEffectEvent(async (isForced: boolean, signal: AbortSignal) => {
    try {
      const now = new Date();
      const itemReminders = selectRemindersToNotify(store.getState(), toDateString(now));
      const reminders = buildNotifications(itemReminders, now, t, formatters);
      const isGranted = await checkPermission({ canRequest: reminders.length > 0 });
      await reconcileReminders(pushService, isGranted ? reminders : [], { isForced, signal });
    } catch {
      showToast({ message: t('reminders.scheduleFailed') });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    // Forced at launch, because a force-stop on Android clears the alarms but leaves them listed.
    let lastUpdate = updateDevice(true, controller.signal);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const enqueueUpdate = (): void => {
      lastUpdate = lastUpdate.then(() => updateDevice(false, controller.signal));
    };
    const appStateSubscription = AppState.addEventListener('change', enqueueUpdate);
    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        clearTimeout(timer);
        timer = setTimeout(enqueueUpdate, RECONCILE_DELAY_MS);
      }
    });
    return () => {
      controller.abort();
      clearTimeout(timer);
      appStateSubscription.remove();
      unsubscribeFromStore();
    };
  }, [store]);
}
