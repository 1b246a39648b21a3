const MISSING_IN_HERMES = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['*.d.ts', 'build/', '!.eslintrc.js', '!.prettierrc.js'],
  overrides: [
    {
      files: ['index.js', 'src/**/*.js'],
      excludedFiles: ['*.test.js', 'dev/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...BROWSER_GLOBALS.map(name => ({
            name,
            message: 'Devices have no DOM.',
          })),
          { name: 'structuredClone', message: MISSING_IN_HERMES },
          { name: 'TextDecoder', message: MISSING_IN_HERMES },
        ],
        'no-restricted-imports': [
          'error',
          { patterns: ['**/dev/**', 'react-dom', 'react-native-web'] },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            ...MISSING_INTL_APIS.map(property => ({
              object: 'Intl',
              property,
            })),
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { property: 'formatRange' },
            { property: 'formatToParts' },
            { property: 'toSorted' },
          ].map(restriction => ({
            ...restriction,
            message: MISSING_IN_HERMES,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message:
              'Shipped code has no web branch; inject a service instead.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', './*.js'],
      env: { browser: true, node: true },
    },
    {
      files: ['*.test.js', 'jest.setup.js', 'dev/testing/**'],
      env: { jest: true, node: true },
    },
  ],
};
