import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (chromiumPath === undefined) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return chromiumPath;
}
