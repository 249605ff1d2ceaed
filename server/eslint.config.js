import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const featureDirectories = [
  'alarms',
  'commands',
  'dashboards',
  'history',
  'notifications',
  'realtime',
  'users',
];

export default defineConfig(
  { ignores: ['dist', '**/generated'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './src', from: ['./dev', './test', './bench', './scripts'] },
            // A reading travels one way: its producers know nothing of its consumers.
            {
              target: ['./src/telemetry', './src/drivers/!(httpGateway)/**', './src/drivers/*.ts'],
              from: featureDirectories.map((name) => `./src/${name}`),
            },
          ],
        },
      ],
    },
  },
  { files: ['src/cli/**', 'src/main.ts'], rules: { 'no-console': 'off' } },
);
