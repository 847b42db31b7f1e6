import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export interface ExpoCommand {
  projectDirectory: string;
  args: string[];
  environment?: NodeJS.ProcessEnv;
}

/** Starts the Expo CLI without its network requests, so that every script also works offline. */
export function spawnExpo(
  { projectDirectory, args, environment }: ExpoCommand,
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio,
  });
}

/** Runs `command` to its end. Its output is shown only when it fails. */
export async function runExpo(command: ExpoCommand): Promise<void> {
  const expoProcess = spawnExpo(command, ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [expoProcess.stdout, expoProcess.stderr]) {
    stream?.on('data', (chunk) => (output += String(chunk)));
  }
  await once(expoProcess, 'close');
  if (expoProcess.exitCode !== 0) throw new Error(`expo ${command.args.join(' ')} failed:\n${output}`);
}
