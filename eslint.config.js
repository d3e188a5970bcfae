const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only itself and those after it. */
const LAYERS = [
  ['App.tsx', 'navigation'],
  ['features'],
  ['components'],
  ['store'],
  ['services'],
  ['lib'],
  ['domain'],
];
const inSrc = (names) => names.map((name) => `./src/${name}`);

const apart = (folder, message) =>
  readdirSync(`src/${folder}`)
    .filter((name) => !name.includes('.test.'))
    .map((name) => ({
      target: `./src/${folder}/${name}`,
      from: `./src/${folder}`,
      except: [`./${name}`],
      message,
    }));

const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, above + 1).flat()),
    message: 'Imports run one way: navigation, features, components, store, services, lib, domain.',
  })),
  ...apart('features', 'Features do not import each other. Move what they share to components/shared.'),
  ...apart('store', 'Stores do not import each other. Combine them where they are used.'),
  { target: ['./index.ts', './src', './functions'], from: './dev', message: 'A release works without dev/.' },
  {
    target: './functions',
    from: './src',
    except: ['./domain'],
    message: 'The server shares only the domain.',
  },
];

const notOnHermes = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message: 'Hermes lacks it.' }));

const banImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'local', 'functions/lib', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // These parse every dependency to repeat what the type check already does.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes lacks it. Use expo-crypto.' }],
      'no-restricted-properties': [
        'error',
        ...notOnHermes(null, ['toSorted']),
        ...notOnHermes('Object', ['groupBy']),
        ...notOnHermes('Map', ['groupBy']),
        ...notOnHermes('Intl', ['RelativeTimeFormat', 'PluralRules', 'ListFormat']),
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/lib/theme.ts', 'src/lib/mapTheme.ts', 'src/components/art/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['src/{features,components,navigation}/**'],
    ignores: ['**/api.ts'],
    rules: banImports(['/firebase', '/firebase/*'], 'Screens reach Firebase through an api.ts or a service.'),
  },
  {
    files: ['src/domain/**'],
    rules: banImports(['react*', 'expo*', 'firebase*', '@react-native*'], 'The domain is pure.'),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // Tests are not type-checked, so a stale import has to be caught here.
    files: ['tests/**', '**/*.test.*'],
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/named': 'error', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
