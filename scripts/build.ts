import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { bundleServer } from './bundle-server.ts';
import { runExpo } from './expo-cli.ts';

const SERVER_BUNDLE_PATH = 'apps/server/dist/main.js';
const HERMES_BUNDLE_DIRECTORY = 'apps/mobile/dist/_expo/static/js';
const PLATFORMS = ['ios', 'android'];
const MAX_HERMES_BUNDLE_BYTES = 6_000_000;

/** `sourcePaths` are relative to the repository root, with or without a leading slash. */
function assertProductionSources(bundlePath: string, sourcePaths: string[]): void {
  if (!sourcePaths.some((sourcePath) => /^\/?packages\/core\//.test(sourcePath))) {
    throw new Error(`The source paths of ${bundlePath} are not relative to the repository root`);
  }
  const devPaths = sourcePaths.filter((sourcePath) => /^\/?(dev|test)\/|\.test\.tsx?$/.test(sourcePath));
  if (devPaths.length > 0) throw new Error(`${bundlePath} contains dev or test code: ${devPaths.join(', ')}`);
}

function printBundleSize(bundlePath: string, sizeBytes: number): void {
  console.log(`${(sizeBytes / 1_000_000).toFixed(2)} MB  ${bundlePath}`);
}

async function buildServer(): Promise<void> {
  const metafile = await bundleServer(SERVER_BUNDLE_PATH);
  assertProductionSources(SERVER_BUNDLE_PATH, Object.keys(metafile.inputs));
  printBundleSize(SERVER_BUNDLE_PATH, (await stat(SERVER_BUNDLE_PATH)).size);
}

async function checkHermesBundle(platform: string): Promise<void> {
  const directory = path.join(HERMES_BUNDLE_DIRECTORY, platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  if (fileName === undefined) throw new Error(`${directory} contains no Hermes bundle`);
  const bundlePath = path.join(directory, fileName);

  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  assertProductionSources(bundlePath, sourceMap.sources);

  const { size } = await stat(bundlePath);
  printBundleSize(bundlePath, size);
  if (size >= MAX_HERMES_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} exceeds ${MAX_HERMES_BUNDLE_BYTES} bytes`);
  }
}

async function buildApp(): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo({ projectDirectory: 'apps/mobile', args: ['export', ...platformArgs, '--source-maps'] });
  for (const platform of PLATFORMS) await checkHermesBundle(platform);
}

await buildServer();
console.log('Bundling the app for iOS and Android…');
await buildApp();
if (!process.env.EXPO_PUBLIC_API_URL) {
  console.warn('EXPO_PUBLIC_API_URL is not set, so these app bundles refuse to start. Set it for a release.');
}
