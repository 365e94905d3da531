// The Babel configuration of Jest. Metro applies the same preset without a configuration file.
function createPresets(options) {
  return [['expo/internal/babel-preset', options]];
}

// Like Metro's `inlineRequires`, this evaluates a module at its first use, so a suite loads only the screens that it opens.
const lazyImports = () => true;

module.exports = {
  presets: createPresets({ lazyImports }),
  overrides: [
    { test: /node_modules/, presets: createPresets({ lazyImports, 'react-compiler': false }) },
    // Test code imports eagerly, because `beforeAll` and `afterEach` must be called before a test starts.
    { test: [/__tests__/, __dirname], presets: createPresets({ 'react-compiler': false }) },
  ],
};
