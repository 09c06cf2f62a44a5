const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The rules in server/src/domain must resolve their imports from the app's packages.
  resolver: { blockList: [/[/\\]server[/\\](node_modules|\.data)[/\\].*/] },
});
