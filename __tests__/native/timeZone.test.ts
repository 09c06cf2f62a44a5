import { AppState } from 'react-native';
import { refreshTimeZoneOnForeground } from '../../src/services/native/refreshTimeZoneOnForeground';

const HERMES_OFFSET_CACHE_SIZE = 32;

it('reads the offsets of more years than Hermes caches on foreground', () => {
  refreshTimeZoneOnForeground();
  const [[, handleAppStateChange]] = AppState.addEventListener.mock.calls;
  const getOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');

  handleAppStateChange('active');

  const years = new Set(getOffset.mock.contexts.map(date => date.getUTCFullYear()));
  expect(years.size).toBeGreaterThan(HERMES_OFFSET_CACHE_SIZE);
});
