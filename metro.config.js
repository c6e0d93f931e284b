const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so start-up skips what the first screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// On two cores the default is one worker, which leaves the other idle.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
