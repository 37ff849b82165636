import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesRules } from './lint/hermesRules.mjs';
import { importZones } from './lint/importZones.mjs';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const sourceFiles = ['apps/**/*.{ts,tsx}', 'packages/**/*.ts', 'dev/preview/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'dev/preview/public/vendor/',
    '**/test-results/',
    'apps/mobile/{ios,android}/',
    '**/schema.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { module: 'writable', require: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: sourceFiles,
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafePromises: [{ from: 'package', package: 'fastify', name: 'FastifyReply' }] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/index.ts', 'apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: testFiles,
    rules: hermesRules,
  },
  {
    files: ['apps/mobile/**/*.test.tsx', 'apps/mobile/test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[property.name='toBeNull'][object.arguments.0.callee.property.name=/^queryBy/]",
          message: 'Use not.toBeOnTheScreen(). A failing toBeNull() formats the whole fiber tree, which takes seconds.',
        },
      ],
    },
  },
);
