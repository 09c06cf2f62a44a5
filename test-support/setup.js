import { configure } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The bottom sheet prints these on every mount: Jest has no native views, and it predates Reanimated 4.9.
const IGNORED_WARNINGS = /scrollable node handle|Dependencies should only be used on the web/;
const printWarning = console.warn;
console.warn = (...parameters) =>
  IGNORED_WARNINGS.test(parameters[0]) || printWarning(...parameters);

// The preset's TextInput mock lacks this method.
TextInput.prototype.setSelection = jest.fn();

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Every test starts on Tuesday 12 January 2027 at 09:41 local time.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 12, 9, 41),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
