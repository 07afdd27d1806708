module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // React Compiler must run before any other plugin.
    'babel-plugin-react-compiler',
    // zod 4 uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  // Metro does no tree shaking; this plugin imports only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
