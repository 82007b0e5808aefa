module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's ES module build uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', {allowlist: ['API_URL'], quiet: true}],
    'react-native-worklets/plugin',
  ],
};
