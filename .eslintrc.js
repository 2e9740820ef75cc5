const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'theme'];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/**'];
const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/*',
  '@react-native-picker/picker',
  'react-native-date-picker',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-share',
  'uuid',
];

/** Returns an override that forbids `files` to import the `layers` of src/ and the `packages`. */
function restrictImports(files, layers, packages) {
  const directories = [...layers, 'dev', 'test'].flatMap(name => [`../**/${name}`, `./${name}`]);
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import by subpath, such as date-fns/addMinutes.' }],
          patterns: [
            {
              group: [...directories, ...packages],
              message: 'This import crosses a layer boundary. See docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'crypto' },
  { property: 'toSorted' },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', '/ios/', 'vendor/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-empty': 'error',
    'no-void': ['error', { allowAsStatement: true }],
  },
  plugins: ['@typescript-eslint'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['src/**', 'dev/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...MISSING_IN_HERMES.map(api => ({ ...api, message: 'Hermes does not implement it.' })),
        ],
      },
    },
    restrictImports(['src/**'], ['native'], DEVICE_PACKAGES),
    restrictImports(['src/native/**'], [...UI_LAYERS, 'store'], []),
    restrictImports(
      ['src/store/**'],
      [...UI_LAYERS, 'native'],
      [...DEVICE_PACKAGES, ...REACT_PACKAGES],
    ),
    restrictImports(['src/services/**'], [...UI_LAYERS, 'native', 'store'], DEVICE_PACKAGES),
    restrictImports(
      ['src/domain/**'],
      [...UI_LAYERS, 'native', 'store', 'services', 'i18n'],
      [...DEVICE_PACKAGES, ...REACT_PACKAGES, 'zustand'],
    ),
    {
      files: ['test/**'],
      env: { jest: true, node: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
