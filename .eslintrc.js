const nonProductionCode = {
  group: ['**/dev/**', '**/test/**'],
  message: 'src/ must not import dev/ or test/.',
};

const phoneOnlyCode = {
  group: [
    '**/platform/**',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-background-geolocation',
    'react-native-blob-util',
    'react-native-config',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-tts',
    'react-native-volume-manager',
  ],
  message: 'Use an interface of src/core/services.',
};

const featureModules = {
  group: ['**/modules/**'],
  message: 'src/shared must not import src/modules.',
};

const userInterfaceLibraries = {
  group: ['react', 'react-native', 'react-redux', 'react-i18next'],
  message: 'Stores and services also run without a UI.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'server/', '*.generated.ts'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  // The last matching override applies.
  overrides: [
    {
      files: ['{src,dev,benchmarks}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: ['src/**'], rules: { 'no-console': 'error' } },
    { files: ['test/**'], env: { jest: true } },
    restrictImports(['src/**'], [nonProductionCode, phoneOnlyCode]),
    restrictImports(
      ['src/shared/**'],
      [nonProductionCode, phoneOnlyCode, featureModules],
    ),
    restrictImports(
      ['src/**/*.{service,slice,thunk,selector,repository}.ts'],
      [nonProductionCode, phoneOnlyCode, userInterfaceLibraries],
    ),
    restrictImports(['src/{platform,config}/**'], [nonProductionCode]),
  ],
};
