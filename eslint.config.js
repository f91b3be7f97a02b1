const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each shipped folder, and the folders of ours that it may import beyond the common ones. */
const LAYERS = {
  app: ['components', 'hooks', 'context'],
  components: ['hooks'],
  hooks: ['context'],
  context: ['actions', 'services'],
  actions: ['services', 'transfer'],
  services: [],
  adapters: ['services'],
  transfer: [],
  rules: [],
  constants: [],
  utils: [],
};
const COMMON = ['rules', 'constants', 'utils'];
const COMMON_FOR_TYPES = ['services', 'actions', 'transfer'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  '@dr.pogodin/react-native-fs',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-notifications',
  'expo-sharing',
];

const UNWANTED_IMPORTS = [
  { name: 'date-fns', message: 'Import by subpath: the root costs 190 kB of bytecode.' },
  {
    name: '@expo/vector-icons',
    message: 'Import Ionicons by subpath: the root brings every font.',
  },
  { name: 'react-native', importNames: ['Alert'], message: "Use the app's own dialog." },
];

function importRules(layer, allowed) {
  const isPure = layer === 'rules';
  const open = [layer, ...allowed, ...(isPure ? [] : COMMON)];
  const patterns = [...Object.keys(LAYERS), 'dev', 'test']
    .filter((folder) => !open.includes(folder))
    .map((folder) => ({
      regex: `^(@/|(\\.\\./)+${layer === 'index' ? '|\\./' : ''})${folder}(/|$)`,
      allowTypeImports: !isPure && COMMON_FOR_TYPES.includes(folder),
      message: `${layer} may not import ${folder}. See docs/architecture.md.`,
    }));
  if (layer !== 'adapters') {
    patterns.push({ group: DEVICE_PACKAGES, message: 'Device packages belong in adapters/.' });
  }
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: UNWANTED_IMPORTS, patterns }],
  };
}

/** What passes in Node and in a browser, and fails on a phone. */
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'crypto', property: 'randomUUID' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map((banned) => ({ ...banned, message: 'Hermes lacks it.' })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name="signDisplay"]', message: 'Hermes lacks it on iOS.' },
    {
      selector: 'Property[key.name="notation"][value.value="compact"]',
      message: 'Hermes lacks it on iOS.',
    },
    {
      selector: 'Property[key.name="style"][value.value="unit"]',
      message: 'It turns km into miles on US iPhones.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      ...HERMES_RULES,
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Jest's module factories and module resets can only use require.
  { files: ['test/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['index.ts'], rules: importRules('index', ['app', 'adapters']) },
  Object.entries(LAYERS).map(([layer, allowed]) => ({
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: importRules(layer, allowed),
  })),
]);
