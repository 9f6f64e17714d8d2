module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The plural rules polyfill has class static blocks, which the preset rejects.
    '@babel/plugin-transform-class-static-block',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
