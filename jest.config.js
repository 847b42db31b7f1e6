import { createRequire } from 'node:module';
import { WORKER_COUNT } from './test/support/worker-count.js';

const require = createRequire(import.meta.url);

/** Prefixes of the packages that are published as untranspiled source or as ES modules only. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@kingstinct',
  '@react-native',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  // Watch plugins are a global option, which a project must not have.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  };

  return {
    ...preset,
    displayName: platform,
    // The cache directory is named after the id, which by default depends on the checkout's path.
    id: `food-journal-${platform}`,
    roots: ['<rootDir>/apps/mobile'],
    testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/support/phone/environment.cjs',
    // The first pattern that matches applies.
    transform: {
      '/node_modules/.+\\.(m?js|tsx?)$': [
        '<rootDir>/test/support/phone/package-transformer.cjs',
        babelOptions,
      ],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    // A global is slow to look up in jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      // These are parts of the transformer itself.
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/set-up-test-file.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: WORKER_COUNT,
  // A worker's heap grows with each file. A lower limit would restart it, and lose its caches, too often.
  workerIdleMemoryLimit: '1500MB',
  globalSetup: '<rootDir>/test/support/phone/global-setup.cjs',
  globalTeardown: '<rootDir>/test/support/phone/global-teardown.cjs',
  // The first render of a file loads, and on a cold cache transpiles, most of React Native.
  testTimeout: 180_000,
};
