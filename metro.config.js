const {getDefaultConfig} = require('@react-native/metro-config');

// The default config inlines requires: a module is evaluated when it is first used. That keeps
// screens, navigation, Reanimated and the camera out of a process that only shows the panel.
module.exports = getDefaultConfig(__dirname);
