import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const ROOT = fileURLToPath(new URL('.', import.meta.url));
const FEATURES = 'server/src/features';
const TESTS = ['**/*.test.js', '**/testing/**'];

/** A server feature may call only those on a lower floor. */
const FLOORS = [
  ['auth', 'players', 'places', 'notifications'],
  ['friends', 'ratings'],
  ['events', 'chat'],
  ['clubs', 'profiles'],
  ['account', 'blocks', 'moderation'],
];

const floorOf = (feature) => FLOORS.findIndex((floor) => floor.includes(feature));
const features = existsSync(ROOT + FEATURES) ? readdirSync(ROOT + FEATURES) : [];

const featureZones = features.map((feature) => ({
  target: `${FEATURES}/${feature}`,
  from: FEATURES,
  except: [
    feature,
    ...features
      .filter((other) => floorOf(other) < floorOf(feature))
      .flatMap((other) => [`${other}/service.js`, `${other}/shapes.js`]),
  ],
  message:
    'A feature calls another only through its service and shapes, and only on a lower floor.',
}));

const inApp = (...folders) => folders.map((folder) => `app/src/${folder}`);

const zones = [
  { target: 'app', from: 'server', message: 'Share it through domain.' },
  { target: 'server', from: 'app', message: 'Share it through domain.' },
  { target: 'domain', from: ['app', 'server'], message: 'domain depends on neither side.' },
  { target: inApp('screens'), from: inApp('services'), message: 'A screen goes through a hook.' },
  {
    target: inApp('services', 'stores', 'utils', 'constants'),
    from: inApp('hooks', 'components', 'screens'),
    message: 'Imports run screen, hook, service; never back.',
  },
  {
    target: inApp('hooks', 'components'),
    from: inApp('screens'),
    message: 'Only navigation imports a screen.',
  },
  ...featureZones,
];

// Node and Chromium have these, so only a phone would show the crash.
const NOT_IN_HERMES = "The phones' JavaScript engine lacks this.";
const MISSING_INTL = 'PluralRules RelativeTimeFormat DisplayNames ListFormat Locale Segmenter';
const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...MISSING_INTL.split(' ').map((property) => ({ object: 'Intl', property })),
].map((member) => ({ ...member, message: NOT_IN_HERMES }));

const heavyRoots = ['@expo/vector-icons', 'date-fns', '@expo-google-fonts/nunito-sans'].map(
  (name) => ({ name, message: 'Import by subpath: the root puts all of it in the bundle.' }),
);

export default defineConfig([
  globalIgnores(['.cache', 'app/{dist,ios,android,.expo}', 'test-results']),
  js.configs.recommended,
  {
    ignores: ['app/**'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  },
  { ignores: ['app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    extends: [expo],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: {
      // Without this, the workspace link makes domain look like a library, which goes unchecked.
      'import/resolver': { node: { preserveSymlinks: false } },
      'import/internal-regex': '^@local-chess/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/named': 'error',
      'import/default': 'error',
      'import/export': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: ROOT, zones }] },
  },
  {
    files: ['app/**/*.js', 'domain/**/*.js'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['app/src/**/*.js'],
    rules: { 'no-restricted-imports': ['error', { paths: heavyRoots }] },
  },
  {
    files: ['app/src/{screens,components,navigation}/**/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]', message: 'Take colours from the theme.' },
      ],
    },
  },
  {
    files: ['domain/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!\\.|zod$)', message: 'domain is pure: zod and nothing else.' }],
        },
      ],
    },
  },
  { files: [...TESTS, 'app/*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: TESTS.map((pattern) => `app/${pattern}`),
    languageOptions: { globals: globals.jest },
  },
]);
