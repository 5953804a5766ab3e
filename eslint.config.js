const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const { workletCallsRule } = require('./config/workletCallsRule');

/** The project directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'store', 'services', 'domain', 'constants', 'global.css'],
  components: ['hooks', 'store', 'services', 'domain', 'constants'],
  hooks: ['store', 'services', 'domain', 'constants'],
  store: ['services', 'domain', 'constants'],
  services: ['domain', 'constants'],
  server: ['domain', 'constants'],
  viewer: ['domain', 'constants'],
  domain: ['constants'],
  constants: [],
};

/** A directory in `domain/` may import only those before it in this list. */
const DOMAIN_DIRECTORIES = [
  'schemas',
  'geometry',
  'court',
  'actions',
  'motion',
  'defence',
  'squad',
  'roster',
  'rotation',
  'game',
  'play',
  'diagram',
  'captions',
  'playback',
  'tools',
  'starterPlays',
  'playbook',
  'library',
  'migrations',
  'sharing',
  'backup',
  'pdf',
  'picture',
  'gif',
  'export',
];

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: directory,
    from: '.',
    except: [directory, 'node_modules', ...allowedPaths],
  })),
  ...DOMAIN_DIRECTORIES.slice(0, -1).map((directory, index) => ({
    target: `domain/${directory}`,
    from: DOMAIN_DIRECTORIES.slice(index + 1).map((laterDirectory) => `domain/${laterDirectory}`),
  })),
];

const METHODS_MISSING_FROM_HERMES = ['toSorted', 'groupBy'];
const INTL_CLASSES_MISSING_FROM_HERMES = [
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const ACCESSIBILITY_PROPS_THAT_IOS_IGNORES = [
  {
    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
    message: 'Use accessibilityRole="adjustable": iOS has no trait for role="slider".',
  },
  {
    selector:
      'JSXOpeningElement:has(Literal[value="activate"]):not(:has([name="onAccessibilityTap"]))',
    message: 'Add onAccessibilityTap: a double tap in VoiceOver sends no "activate" action.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', 'coverage', '**/.expo']),
  expoConfig,
  {
    name: 'all code',
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    name: 'tool configuration',
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An `async` method with no `await` still turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    name: 'code that runs on Hermes',
    files: ['{app,components,hooks,store,services,domain,constants}/**/*.{ts,tsx}'],
    plugins: { pindown: { rules: { 'worklet-calls': workletCallsRule } } },
    rules: {
      'pindown/worklet-calls': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': ['error', ...ACCESSIBILITY_PROPS_THAT_IOS_IGNORES],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property })),
        ...INTL_CLASSES_MISSING_FROM_HERMES.map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    name: 'domain',
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
]);
