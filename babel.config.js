module.exports = {
  presets: ["module:@react-native/babel-preset"],
  // React Compiler must be first and the worklets plugin last. zod needs the one between them.
  plugins: [
    "babel-plugin-react-compiler",
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
};
