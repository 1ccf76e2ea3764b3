import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const phone = ['App.tsx', 'index.js', 'src'];
const extensions = ['.ts', '.tsx', '.js', '.json'];

const layers = [
  {
    target: [...phone, 'server', 'contract'],
    from: ['dev', 'test', 'bench'],
    message: 'Shipped code takes stand-ins as arguments from an entry point.',
  },
  {
    target: [...phone, 'contract'],
    from: ['server', 'content'],
    message: 'Put what the phone and the server share in contract/.',
  },
  {
    target: ['server', 'contract'],
    from: 'src',
    message: 'Put what the phone and the server share in contract/.',
  },
  {
    target: ['App.tsx', 'src/!(device)/**'],
    from: 'src/device/native',
    message: 'Use the Device that the entry point hands in.',
  },
  {
    target: ['src/components', 'src/hooks'],
    from: 'src/screens',
    message: 'Move what screens share into components/ or hooks/.',
  },
  {
    target: ['src/services', 'src/offline', 'src/store'],
    from: ['src/screens', 'src/components', 'src/hooks', 'src/navigation'],
    message: 'These layers run without React. Pass a value or a callback in.',
  },
];

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', '.data'] },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { import: importX },
    settings: {
      'import-x/extensions': extensions,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions })],
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: layers }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', '{src,server,contract,scripts,dev}/**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'dev/preview/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      // React Navigation is typed through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lucide-react-native', message: 'Add the one icon to src/assets/icons.ts.' },
          ],
          patterns: [
            {
              regex: '^zod|contract/api',
              allowTypeImports: true,
              message: 'The phone takes only types from here, which keeps zod out of its bundle.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-zÀ-ÿ]/]', message: 'Put text in src/locales/.' },
        {
          selector:
            'JSXAttribute[name.name=/([lL]abel|title|hint|detail|message|placeholder)$/] > Literal',
          message: 'Put text in src/locales/.',
        },
      ],
    },
  },
  // Drizzle infers a column's type, and has no name for it.
  {
    files: ['server/db/schema/columns.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
