import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import type { Locale } from '../api/types';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { findSupportedLocale } from '../i18n/locales';
import { type AppearancePreference, ThemeProvider } from '../theme/ThemeProvider';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useServices } from './ServicesContext';

const STORAGE_KEY = 'device:preferences';

/** Settings of this device, which also apply while signed out. */
interface Preferences {
  serverUrl: string;
  appearance: AppearancePreference;
  locale: Locale;
  /** The system's language for this app when it was last read. */
  systemLanguageCode?: string;
}

interface PreferencesContextValue extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, deviceSettings, defaultServerUrl } = useServices();
  const [overrides, setOverrides] = useState<Partial<Preferences> | null>(null);

  useEffect(() => {
    storage
      .getMany([STORAGE_KEY])
      .then(values => setOverrides({ ...JSON.parse(values[STORAGE_KEY] ?? '{}') }))
      .catch(() => setOverrides({}));
  }, [storage]);

  useEffect(() => {
    if (overrides && Object.keys(overrides).length > 0) {
      storage
        .setMany({ [STORAGE_KEY]: JSON.stringify(overrides) })
        .catch(error => console.warn('Saving preferences failed', error));
    }
  }, [storage, overrides]);

  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => setOverrides(current => ({ ...current, ...changes })),
    [],
  );
  const preferences = useMemo<PreferencesContextValue>(
    () => ({
      serverUrl: defaultServerUrl,
      appearance: 'system',
      locale: findSupportedLocale(deviceSettings.getLanguageCodes()),
      ...overrides,
      updatePreferences,
    }),
    [defaultServerUrl, deviceSettings, overrides, updatePreferences],
  );

  const { appearance, locale } = preferences;
  useEffect(
    () => deviceSettings.setColorScheme(appearance === 'system' ? null : appearance),
    [deviceSettings, appearance],
  );

  if (!overrides) {
    return null;
  }
  return (
    <PreferencesContext value={preferences}>
      <ThemeProvider appearance={appearance}>
        <LocaleProvider
          locale={locale}
          country={deviceSettings.getCountry()}
          uses24HourClock={deviceSettings.uses24HourClock()}
        >
          {children}
        </LocaleProvider>
      </ThemeProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
