const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Like Metro, prefer a package's react-native entry point.
const packageFilter = manifest => ({
  ...manifest,
  main: typeof manifest['react-native'] === 'string' ? manifest['react-native'] : manifest.main,
});

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveWithPreset(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter,
      }),
  });
