import { createContext, type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useToday } from '../utils/useNow';
import { useRequiredContext } from '../utils/useRequiredContext';
import { createFormatters, type Formatters, type RegionalSettings } from './createFormatters';
import { createI18n } from './createI18n';

const FormattersContext = createContext<Formatters | null>(null);

export function LocaleProvider({
  locale,
  country,
  uses24HourClock,
  children,
}: PropsWithChildren<RegionalSettings>): ReactNode {
  const today = useToday();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  const formatters = useMemo(
    () => createFormatters({ locale, country, uses24HourClock }, i18n.t, today),
    [locale, country, uses24HourClock, i18n, today],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'LocaleProvider');
}
