import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.js';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test}/**/*.test.ts'],
    // The phone's adapters import native modules, so jest-expo runs their tests.
    exclude: ['**/node_modules/**', 'apps/mobile/src/adapters/**'],
    globalSetup: 'test/support/server/global-setup.ts',
    // Sharing loaded modules between files halves the run time; no module holds mutable state.
    isolate: false,
    maxWorkers: WORKER_COUNT,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
