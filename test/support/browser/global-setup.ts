import { runExpo } from '../../../scripts/expo-cli.ts';
import { WORKER_COUNT } from '../worker-count.js';

/** Exports the preview to dev/preview/dist. `REUSE_PREVIEW=1` keeps the last export when only tests changed. */
export default async function exportPreview(): Promise<void> {
  if (process.env.REUSE_PREVIEW === '1') return;
  await runExpo({
    projectDirectory: 'dev/preview',
    // Unminified, the export is faster and its stack traces are readable.
    args: ['export', '--platform', 'web', '--no-minify', '--max-workers', String(WORKER_COUNT)],
    environment: { EXPO_PUBLIC_API_URL: undefined },
  });
}
