import { createHttpClient } from '../live/http-client.ts';
import type { serverCommands } from './server-commands.ts';

export async function runServerCommand(name: keyof typeof serverCommands, input: object = {}) {
  const response = await fetch(`${process.env.TEST_COMMAND_URL}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(input),
  });
  if (!response.ok) throw new Error(`Server command ${name} failed: ${await response.text()}`);
  return (await response.json()).output;
}

/** Without `session`, the client is anonymous. */
export function createClient(session?: { token: string; userId: string }) {
  return createHttpClient(process.env.TEST_API_URL, session);
}

/** Takes the options of `insertTestUser` and returns a signed-in client. */
export async function createUser(options = {}) {
  const { email, ...session } = await runServerCommand('insertUser', options);
  return { ...createClient(session), email };
}
