const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Metro counts the host's cores, which in a container can be many more than it may use.
config.maxWorkers = Math.min(availableParallelism(), 4);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16, disableTypeScriptGeneration: true });
