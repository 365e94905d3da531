const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// `inlineRequires` evaluates a module at the first use of one of its named exports instead of at launch.
// A module that is needed only for its side effects must be imported as `import './module'`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
