module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@app': './src/app',
          '@features': './src/features',
          '@ui': './src/ui',
          '@core': './src/core',
          '@assets': './assets',
        },
      },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Metro handles `import()` itself; Jest needs it as `require`.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
