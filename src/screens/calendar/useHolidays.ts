import { useEffect, useEffectEvent, useMemo } from 'react';
import type { ApiRequest } from '../../api/ApiClient';
import type { Schemas } from '../../api/types';
import { useSelector, useWorkspace } from '../../context/WorkspaceProvider';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useFormatters } from '../../i18n/LocaleProvider';
import { selectUser } from '../../store/account';
import type { LocalKey } from '../../store/localKeys';

const NO_ITEMS: never[] = [];

interface CachedList<Item> {
  items: Item[];
  errorMessage: string | null;
  reload: () => void;
}

/** Shows the stored list, and refreshes it on mount, on reconnect and in a new language. A null `request` loads nothing. */
function useCachedList<Item>(
  key: LocalKey,
  request: ApiRequest<{ items: Item[] }> | null,
): CachedList<Item> {
  const { api } = useWorkspace();
  const { locale } = useFormatters();
  const isOnline = useSelector(state => state.connection === 'online');
  const [items, setItems] = useLocalValue<Item[]>({ key, defaultValue: NO_ITEMS });
  const { run, errorMessage } = useAsyncAction(async signal => {
    if (request) {
      setItems((await api.sendRequest(request, { signal })).items);
    }
  });
  const isEnabled = request !== null;
  const refreshList = useEffectEvent(run);
  useEffect(() => {
    if (isEnabled) {
      refreshList();
    }
  }, [key, locale, isOnline, isEnabled]);
  return { items: isEnabled ? items : NO_ITEMS, errorMessage, reload: run };
}

function useYearHolidays(country: string | null, year: number): Schemas['Holiday'][] {
  const { locale } = useFormatters();
  return useCachedList<Schemas['Holiday']>(
    `holidays:${country}:${year}`,
    country === null
      ? null
      : (client, signal) =>
          client.GET('/holidays', { params: { query: { country, year, locale } }, signal }),
  ).items;
}

/** The holidays of the user's country in the years of `firstDate` and `lastDate`. */
export function useHolidays(firstDate: string, lastDate: string): Schemas['Holiday'][] {
  const country = useSelector(state => selectUser(state).holidayCountry);
  const [firstYear, lastYear] = [Number(firstDate.slice(0, 4)), Number(lastDate.slice(0, 4))];
  const firstHolidays = useYearHolidays(country, firstYear);
  const lastHolidays = useYearHolidays(lastYear === firstYear ? null : country, lastYear);
  return useMemo(() => [...firstHolidays, ...lastHolidays], [firstHolidays, lastHolidays]);
}

/** The names come from the server, because Hermes lacks Intl.DisplayNames. */
export function useHolidayCountries({ isEnabled = true } = {}): CachedList<
  Schemas['HolidayCountry']
> {
  const { locale } = useFormatters();
  return useCachedList<Schemas['HolidayCountry']>(
    'holidayCountries',
    isEnabled
      ? (client, signal) =>
          client.GET('/holidays/countries', { params: { query: { locale } }, signal })
      : null,
  );
}
