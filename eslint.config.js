const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** For each layer of src/, the other layers that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  config: [],
  platform: [],
  storage: ['config', 'platform', 'protocol'],
  protocol: ['config', 'platform'],
  app: ['config', 'platform', 'protocol', 'storage'],
  ui: ['app', 'config', 'platform', 'protocol'],
};

const layerZones = Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6}|[0-9a-f]{8})$|rgba?\\()/i]',
  message: 'Colour literals belong in src/ui/theme.',
};
const WEB_BRANCH_RESTRICTION = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Browser behaviour belongs in an adapter under dev/.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/generated',
    'android',
    'ios',
    'coverage',
    '**/playwright-report',
    '**/test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // The TypeScript compiler already verifies these, without parsing each dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e', './server'] },
            {
              target: ['./src/app', './src/ui', './src/storage', './src/protocol'],
              from: './src/platform/phone',
            },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use a sheet from src/ui/components.' },
            { name: '@shopify/flash-list', allowTypeImports: true, message: 'Use VirtualList.' },
            { name: 'lucide-react-native', allowTypeImports: true, message: 'Import each icon by path.' },
          ],
        },
      ],
      'no-restricted-syntax': ['error', COLOR_LITERAL_RESTRICTION, WEB_BRANCH_RESTRICTION],
    },
  },
  {
    files: ['src/ui/theme/**'],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH_RESTRICTION] },
  },
  {
    // Response bodies in these tests are untyped. A missing `await` is the mistake worth catching.
    files: ['e2e/**/*.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
]);
