import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import native from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = [
  '**/*.test.{ts,tsx}',
  'test/**',
  'e2e/**',
  'bench/**',
  'playwright.config.ts',
];

const LAYERS_OUT_OF_REACH = {
  screens: ['storage'],
  navigation: ['storage'],
  components: ['screens', 'storage'],
  store: ['screens', 'navigation', 'components'],
  storage: ['screens', 'navigation', 'components', 'store', 'services'],
  services: ['screens', 'navigation', 'components', 'store', 'storage'],
  theme: [
    'screens',
    'navigation',
    'components',
    'store',
    'storage',
    'services',
  ],
  rules: [
    'screens',
    'navigation',
    'components',
    'store',
    'storage',
    'services',
    'theme',
  ],
};

const BARRELS = [
  'date-fns',
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  message: 'Import by its own path: the barrel adds megabytes.',
}));
const SQLITE = {
  regex: '^expo-sqlite',
  message: 'Only storage/ opens the database.',
};
const PLATFORM = {
  regex: '^(react|expo|@expo|@react|zustand)',
  message: 'Rules are pure functions.',
};
const DATA_SERVICES = {
  regex:
    '/services/(billing|wallet|notifications|contacts|sharedCopy|backupFile)',
  allowTypeImports: true,
  message: 'Screens and components reach data through store/.',
};

const importDirections = Object.entries(LAYERS_OUT_OF_REACH).map(
  ([layer, others]) => ({
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARRELS,
          patterns: [
            {
              regex: `^(\\.\\./)+(${others.join('|')})(/|$)`,
              message: `Imports run one way; ${layer}/ may not reach this layer.`,
            },
            ...(layer === 'storage' ? [] : [SQLITE]),
            ...(layer === 'rules' ? [PLATFORM] : []),
            ...(['screens', 'components'].includes(layer)
              ? [DATA_SERVICES]
              : []),
          ],
        },
      ],
    },
  })
);

export default defineConfig(
  globalIgnores(['dist', 'build', 'ios', 'android', '.expo', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.recommendedTypeChecked,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      hooks.configs.flat.recommended,
    ],
    plugins: { 'react-native': native },
    languageOptions: { parserOptions: { projectService: true } },
    settings: { react: { version: 'detect' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-console': 'error',
      'react/prop-types': 'off',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-single-element-style-arrays': 'error',
    },
  },
  importDirections,
  {
    files: TESTS,
    extends: [typescript.configs.disableTypeChecked],
    plugins: { '@typescript-eslint': typescript.plugin },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'no-console': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  prettier
);
