import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '../context/PreferencesProvider';
import { useServices } from '../context/ServicesContext';
import { useSelector, useWorkspace } from '../context/WorkspaceProvider';
import { isSupportedLocale } from '../i18n/locales';
import { selectUser, updateUser } from '../store/account';
import { useAppStateChange } from '../utils/useAppStateChange';

/** Keeps the time zone and the language of the device and the account equal, and syncs on foreground. */
export function useDeviceSync(): void {
  const { store, syncEngine } = useWorkspace();
  const { deviceSettings } = useServices();
  const { systemLanguageCode, updatePreferences } = usePreferences();
  const locale = useSelector(state => selectUser(state).locale);

  useEffect(() => updatePreferences({ locale }), [locale, updatePreferences]);

  // Not on every change of `tz`: two open devices in different zones would overwrite each other forever.
  const reportTimeZone = (): void => {
    const tz = deviceSettings.getTimeZone();
    if (tz !== selectUser(store.getState()).tz) {
      updateUser(store, { tz });
    }
  };
  // Only a change counts, because the user may have chosen another language in the app.
  const reportLanguageChange = (): void => {
    const [languageCode = ''] = deviceSettings.getLanguageCodes();
    if (languageCode === systemLanguageCode) {
      return;
    }
    updatePreferences({ systemLanguageCode: languageCode });
    if (systemLanguageCode !== undefined && isSupportedLocale(languageCode)) {
      updateUser(store, { locale: languageCode });
    }
  };
  const reportDeviceSettings = (): void => {
    reportTimeZone();
    reportLanguageChange();
  };
  const reportDeviceSettingsOnLaunch = useEffectEvent(reportDeviceSettings);
  useEffect(() => reportDeviceSettingsOnLaunch(), []);

  useAppStateChange(isActive => {
    if (isActive) {
      reportDeviceSettings();
      syncEngine.syncNow();
    }
  });
}
