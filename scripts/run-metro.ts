import { once } from 'node:events';
import { waitForStopSignal } from '@food-journal/dev-server/run-dev-api.ts';
import { spawnExpo, type ExpoCommand } from './expo-cli.ts';

/** Runs `expo start` in this terminal until it exits or this process is told to stop. */
export async function runMetro(command: ExpoCommand): Promise<void> {
  const metroProcess = spawnExpo(command, 'inherit');
  await Promise.race([once(metroProcess, 'exit'), waitForStopSignal()]);
  metroProcess.kill();
  process.exitCode = metroProcess.exitCode ?? 0;
}
