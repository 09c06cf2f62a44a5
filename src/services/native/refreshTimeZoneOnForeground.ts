import { AppState } from 'react-native';

/** The years that Hermes looks up in the system's time zone data. Its cache has 32 entries. */
const FIRST_YEAR = 1971;
const LAST_YEAR = 2037;

function evictOffsetCache(): void {
  for (let year = FIRST_YEAR; year <= LAST_YEAR; year++) {
    new Date(Date.UTC(year, 0)).getTimezoneOffset();
  }
}

/**
 * Hermes caches UTC offsets and detects a new time zone only on a cache miss, and React Native never
 * calls its `resetTimezoneCache`. After a flight, every Date would keep the old zone until a restart.
 * Call at start-up, so that this listener runs before those that read the time.
 */
export function refreshTimeZoneOnForeground(): void {
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      evictOffsetCache();
    }
  });
}
