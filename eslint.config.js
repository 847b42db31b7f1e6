import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '*.config.ts'];
const REACT_FILES = ['apps/mobile/**', 'dev/{phone,preview}/**', 'dev/fakes/phone/**'];

const NODE_MODULES = `^(node:|(${builtinModules.join('|')})$)`;
const NATIVE_LIBRARIES = [
  '@kingstinct/',
  '@react-native-async-storage/',
  '@react-native-community/datetimepicker',
  'expo-(crypto|file-system|haptics|iap|image-manipulator|localization|network)',
  'expo-(notifications|secure-store|sharing|web-browser)',
  'react-native-(health-connect|image-picker|permissions)',
];

const IMPORT_BANS = {
  devCode: {
    regex: '^@food-journal/(demo|dev-|fakes|preview|test)|^(\\.\\./)+(dev|test)/',
    message: 'Production code must not import dev/ or test/.',
  },
  allButYup: { regex: '^(?!\\.|yup$)', message: 'core imports only yup.' },
  mobile: { regex: '^@food-journal/mobile|/mobile/src/', message: 'Share code through core.' },
  server: { regex: `^@food-journal/server|/server/src/|${NODE_MODULES}`, message: 'This runs on the phone.' },
  iconBarrel: {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import from lucide-react-native/icons/<name>; the barrel doubles the bundle.',
  },
  adapters: { regex: '^\\..*/adapters/', message: 'Use the interface; an entry point supplies the adapter.' },
  nativeLibraries: { regex: `^(${NATIVE_LIBRARIES.join('|')})`, message: 'Only an adapter imports this.' },
  features: { regex: '^\\..*/features/', message: 'Shared code must not import a feature.' },
  react: { regex: '^(react|expo)', message: 'api/ and outbox/ are free of React and React Native.' },
};

const SERVER_BANS = ['devCode', 'mobile'];
const MOBILE_BANS = ['devCode', 'server', 'iconBarrel'];
const SCREEN_BANS = [...MOBILE_BANS, 'adapters', 'nativeLibraries'];

/** A later entry replaces the bans of an earlier one for the files that both match. */
function banImports(pattern, banNames) {
  const patterns = banNames.map((banName) => IMPORT_BANS[banName]);
  return {
    files: [`${pattern}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const SYNTAX_BANS = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Let an entry point supply the difference.' },
  {
    selector:
      'BinaryExpression[left.property.name="OS"][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: 'Browser code belongs in dev/preview.',
  },
  {
    selector:
      'CallExpression[callee.object.name=/^(jest|vi)$/][callee.property.name=/^(mock|doMock)$/][arguments.0.value=/^(\\.|@food-journal)/]',
    message: 'Pass a fake instead of mocking a project module.',
  },
  {
    selector: 'TSAsExpression > TSAsExpression.expression',
    message: 'A double assertion hides type errors.',
  },
  {
    selector:
      'CallExpression[callee.name="waitFor"] MemberExpression[property.name="toBeNull"][object.arguments.0.callee.object.name="screen"]',
    message:
      'Use not.toBeOnTheScreen(): on each poll, toBeNull() prints the whole fiber and blocks the event loop.',
  },
  { selector: 'TSEnumDeclaration', message: 'Use a union of string literals.' },
  { selector: 'MemberExpression[property.name="waitForTimeout"]', message: 'Wait for a condition.' },
];

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,.data,ios,android}/', 'screenshots/', 'test-results/']),
  { linterOptions: { noInlineConfig: true } },
  {
    files: REACT_FILES.map((pattern) => `${pattern}/*.{ts,tsx}`),
    extends: [expoConfig],
    // tsc checks these, and much faster.
    rules: Object.fromEntries(
      [
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // `async` also turns a throw into a rejection, which a function that returns a promise needs.
      '@typescript-eslint/require-await': 'off',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-restricted-syntax': ['error', ...SYNTAX_BANS],
      'no-warning-comments': 'error',
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.disableTypeChecked] },

  banImports('packages/core', ['allButYup']),
  banImports('apps/server', SERVER_BANS),
  banImports('apps/server/src/features', [...SERVER_BANS, 'adapters']),
  banImports('apps/mobile', MOBILE_BANS),
  banImports('apps/mobile/src/{app,features,navigation,root}', SCREEN_BANS),
  banImports('apps/mobile/src/{dependencies,format,ui}', [...SCREEN_BANS, 'features']),
  banImports('apps/mobile/src/{api,outbox}', [...SCREEN_BANS, 'features', 'react']),
);
