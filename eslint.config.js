const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import the layers after it, never one before it. */
const LAYERS = [
  ['./dev', './test', './e2e', './scripts'],
  ['./app'],
  ['./src/features'],
  ['./src/contexts'],
  ['./src/components'],
  ['./src/api'],
  ['./src/adapters'],
  ['./src/theme', './src/i18n', './src/lib'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the LAYERS of eslint.config.js.',
}));

/** A feature may import only the features in later rows. */
const FEATURE_ORDER = [
  ['navigation'],
  // Screens that compose several features.
  [
    'agenda',
    'group-detail',
    'group-list',
    'occurrence-detail',
    'paywall',
    'poll-editor',
    'settings',
  ],
  // Features that own data.
  ['breaks', 'standing-answers'],
  ['attendance', 'invitations', 'notifications', 'series', 'teams'],
  ['costs'],
  ['chat', 'members'],
  ['account', 'location'],
  ['groups'],
  ['occurrences'],
  ['premium'],
  ['auth'],
];

const featureNames = readdirSync(`${__dirname}/src/features`).filter((name) => name[0] !== '.');

const featureZones = featureNames.map((feature) => {
  const rowIndex = FEATURE_ORDER.findIndex((row) => row.includes(feature));
  if (rowIndex === -1) throw new Error(`Add src/features/${feature} to FEATURE_ORDER.`);
  return {
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_ORDER.slice(rowIndex + 1).flat()],
    message: 'Imports point down the FEATURE_ORDER of eslint.config.js.',
  };
});

const productionZone = {
  target: ['./index.js', './src'],
  from: LAYERS[0],
  message: 'Production code imports neither dev tooling nor tests.',
};

const pressableStyleFunction = {
  selector:
    'JSXOpeningElement[name.name=/Pressable$/] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
  message: 'NativeWind drops a function style on iOS and Android. Use an active: class.',
};

const webPlatformBranch = {
  selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
  message: 'The browser preview gets its differences as adapters from dev/.',
};

const COLOR_PATTERN = String.raw`/(^|\[)#[0-9a-f]{3,8}($|\])|\b(rgb|hsl)a?\(\s*\d/i`;
const colorLiteral = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Use a colour token from src/theme.',
};

// Metro bundles all that an entry point exports, and each platform's bytecode is limited to 6 MB.
const largeEntryPoints = [
  { name: 'date-fns', message: 'Import from date-fns/FUNCTION.' },
  { name: 'zod', message: 'Import from zod/v3, which has no locales.' },
];

const unwrappedList = {
  name: '@shopify/flash-list',
  importNames: ['FlashList'],
  message: 'Use VirtualizedList from components/ui.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'test-results/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [productionZone, ...layerZones, ...featureZones] },
      ],
      'no-restricted-syntax': ['error', pressableStyleFunction],
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-imports': ['error', ...largeEntryPoints, unwrappedList],
      'no-restricted-syntax': ['error', pressableStyleFunction, webPlatformBranch, colorLiteral],
    },
  },
  {
    files: ['src/components/ui/VirtualizedList.js'],
    rules: { 'no-restricted-imports': ['error', ...largeEntryPoints] },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', pressableStyleFunction, webPlatformBranch] },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['e2e/**'],
    rules: {
      // A Playwright fixture destructures its first argument and calls a callback named use.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
