import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const missingOnPhones = 'Phones lack this, or it behaves differently there.';

export default defineConfig(
  globalIgnores(['**/build/', '.data/', 'test-results/', 'app/android/', 'app/ios/']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['{contract,server,app,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['bench/peer/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{app,dev/web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{app,contract}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['URL', 'crypto', 'Temporal', 'window', 'document'].map((name) => ({
          name,
          message: missingOnPhones,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          'MemberExpression[object.name="z"][property.name="url"]',
          'JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]',
        ].map((selector) => ({ selector, message: missingOnPhones })),
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'It cuts unfinished pinyin. Show a counter.',
        },
      ],
    },
  },
  { files: ['**/*.config.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
