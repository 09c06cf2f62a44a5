import { renderHook } from '@testing-library/react-native';
import { useNow } from '../../src/utils/useNow';

afterEach(() => jest.restoreAllMocks());

it('returns the start of the minute while the clock advances between reads', async () => {
  let nowMs = Date.parse('2027-01-12T05:00:10Z');
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);

  const { result } = await renderHook(useNow);

  expect(result.current.toISOString()).toBe('2027-01-12T05:00:00.000Z');
});
