const PRESET = "module:@react-native/babel-preset";

module.exports = {
  presets: [PRESET],
  // React Compiler must be first and the worklets plugin last. zod needs the one between them.
  plugins: [
    "babel-plugin-react-compiler",
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  env: {
    // Like Metro, tests evaluate a module when it is first used.
    test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] },
  },
};
