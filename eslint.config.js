const reactNativeConfig = require('@react-native/eslint-config/flat');

const NATIVE_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-video',
];

const UI_LAYERS = ['screens', 'navigation', 'hooks', 'context', 'components'];
const DATA_LAYERS = ['sync', 'store'];

/** The directories of src/ that each directory must not import. */
const FORBIDDEN_LAYERS = {
  screens: [],
  navigation: [],
  hooks: ['screens'],
  context: ['screens', 'navigation', 'hooks'],
  components: ['screens', 'navigation', 'hooks', 'context', ...DATA_LAYERS],
  sync: UI_LAYERS,
  store: [...UI_LAYERS, 'sync'],
  api: [...UI_LAYERS, ...DATA_LAYERS],
  i18n: [...UI_LAYERS, ...DATA_LAYERS],
  utils: [...UI_LAYERS, ...DATA_LAYERS],
  theme: [...UI_LAYERS, ...DATA_LAYERS],
  services: [...UI_LAYERS, ...DATA_LAYERS],
  domain: [...UI_LAYERS, ...DATA_LAYERS, 'services', 'utils', 'i18n', 'theme'],
};

const BOUNDARY_PATTERNS = [
  { group: ['**/dev/**'], message: 'Only the dev entry point imports dev/.' },
  {
    regex: '/server/(?!src/domain/)',
    message: 'The app imports only server/src/domain/ from the server.',
  },
];

const layerConfigs = Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'date-fns',
            message: 'Import from date-fns/<function>: Metro does not remove unused modules.',
          },
        ],
        patterns: [
          ...BOUNDARY_PATTERNS,
          {
            group: [...NATIVE_PACKAGES, '**/services/native/*'],
            message: 'Use the service from useServices().',
          },
          ...forbiddenLayers.map(name => ({
            regex: `^(\\.\\./)+${name}/`,
            message: `src/${layer} must not import src/${name}.`,
          })),
        ],
      },
    ],
  },
}));

module.exports = [
  { ignores: ['server/', 'android/', 'ios/', 'build/', 'test-results/', 'src/api/schema.d.ts'] },
  // The project has no Flow code.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    rules: { 'no-empty': 'error', 'react/react-in-jsx-scope': 'off' },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-globals': [
        'error',
        ...['URL', 'URLSearchParams'].map(name => ({
          name,
          message: "React Native's implementation misparses URLs.",
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser code belongs in dev/.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Text that users see comes from src/i18n.',
        },
      ],
    },
  },
  ...layerConfigs,
  {
    files: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: BOUNDARY_PATTERNS }] },
  },
  {
    files: ['test-support/**'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  // Playwright's expect takes a message and has poll and soft variants.
  { files: ['e2e/**'], rules: { 'jest/valid-expect': 'off' } },
];
