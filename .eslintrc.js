const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@react-native-clipboard/clipboard',
  'react-native-blob-util',
  'react-native-config',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-nitro-sound',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-tts',
  'react-native-video',
  'react-native-vision-camera',
  'react-native-zip-archive',
];

const LAYER_ZONES = [
  {target: 'src', from: ['dev', 'test', 'e2e']},
  {target: 'src/app', from: ['src/native']},
  {target: 'src/features', from: ['src/app', 'src/native']},
  {target: 'src/ui', from: ['src/app', 'src/features', 'src/native']},
  {
    target: 'src/core',
    from: ['src/app', 'src/features', 'src/ui', 'src/native'],
  },
  {target: 'src/native', from: ['src/app', 'src/features', 'src/ui']},
];

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:react-native-a11y/basic',
    'plugin:import/typescript',
  ],
  plugins: ['@typescript-eslint', 'import', 'simple-import-sort'],
  ignorePatterns: ['build/', 'generated/', 'server/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    // A hint is for the few controls whose label does not state their result.
    'react-native-a11y/has-accessibility-hint': 'off',
    'simple-import-sort/imports': [
      'error',
      {
        groups: [
          ['^\\u0000'],
          ['^node:', '^@?\\w'],
          [
            '^@app/',
            '^@features/',
            '^@ui/',
            '^@core/',
            '^@assets/',
            '^@dev/',
            '^@test/',
          ],
          ['^\\.'],
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['src/**', 'dev/**', 'scripts/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': ['error', {zones: LAYER_ZONES}],
        'react-native/no-color-literals': 'error',
        // A browser draws text outside <Text>, but a phone reports an error.
        'react-native/no-raw-text': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/native/**', '**/__tests__/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: DEVICE_LIBRARIES.map(name => ({
              name,
              message: 'Only src/native imports device libraries.',
            })),
            patterns: [
              {
                group: ['@features/*/*', '../../*'],
                message: 'Import another module through its alias and index.',
              },
            ],
          },
        ],
      },
    },
  ],
};
