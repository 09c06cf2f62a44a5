import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Every test starts on Tuesday 12 January 2027 at 09:41 local time.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 12, 9, 41),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
