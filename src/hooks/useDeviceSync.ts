import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/ServicesContext';
import { useSelector, useWorkspace } from '../context/WorkspaceProvider';
import { selectUser, updateUser } from '../store/account';
import { useAppStateChange } from '../utils/useAppStateChange';

/** The account follows the device's time zone, the device follows the account's language, and both sync on foreground. */
export function useDeviceSync(): void {
  const { store, syncEngine } = useWorkspace();
  const { deviceSettings } = useServices();
  const { updatePreferences } = usePreferences();
  const locale = useSelector(state => selectUser(state).locale);

  useEffect(() => updatePreferences({ locale }), [locale, updatePreferences]);

  // Not on every change of `tz`: two open devices in different zones would overwrite each other forever.
  const reportTimeZone = (): void => {
    const tz = deviceSettings.getTimeZone();
    if (tz !== selectUser(store.getState()).tz) {
      updateUser(store, { tz });
    }
  };
  const reportTimeZoneOnLaunch = useEffectEvent(reportTimeZone);
  useEffect(() => reportTimeZoneOnLaunch(), []);

  useAppStateChange(isActive => {
    if (isActive) {
      reportTimeZone();
      syncEngine.syncNow();
    }
  });
}
