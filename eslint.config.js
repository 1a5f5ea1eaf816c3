import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '*/test/**', '**/*.test.{ts,tsx}'];

const UNSHIPPED = {
  regex: '^(@shiftreel|(\\.\\./)*\\.\\.?)/(dev|test|bench)(/|$)',
  message: 'Nothing shipped imports dev/, test/ or bench/.',
};

/** Imports run one way: pages → components → utils → core, and server → core. */
function layer(files, above) {
  const patterns = [UNSHIPPED];
  if (above) {
    patterns.push({
      regex: `^(@shiftreel|(\\.\\./)*\\.\\.)/(${above.join('|')})(/|$)`,
      message: `This layer sits below ${above.join(' and ')}.`,
    });
  }
  return { files: [files], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', 'app/android', 'app/ios']),
  js.configs.recommended,
  {
    files: ['app/**'],
    extends: [expo],
    // tsc checks imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '*.config.ts'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      // Nest's option bags are classes, and an abstract class is its idiom for an injected interface.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [...TESTS.map((pattern) => [pattern, '**/*.{ts,tsx}']), '*.config.ts'],
    extends: [typescript.configs.recommended],
  },
  layer('app/**'),
  layer('app/src/components/**', ['pages']),
  layer('app/src/utils/**', ['pages', 'components']),
  layer('server/**', ['app']),
  layer('core/**', ['app', 'server']),
);
