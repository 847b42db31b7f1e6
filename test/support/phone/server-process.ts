import { once } from 'node:events';
import Fastify from 'fastify';
import { startLiveServer } from '../live/live-server.ts';
import { serverCommands } from './server-commands.ts';

const server = await startLiveServer();

const commandServer = Fastify();
for (const [name, runCommand] of Object.entries(serverCommands)) {
  commandServer.post(`/${name}`, async (request) => ({ output: await runCommand(server, request.body) }));
}

process.send({
  TEST_API_URL: server.url,
  TEST_COMMAND_URL: await commandServer.listen({ host: '127.0.0.1', port: 0 }),
  TEST_CLOCK_OFFSET_MS: String(server.clockOffsetMs),
});

await once(process, 'disconnect');
await Promise.all([commandServer.close(), server.stop()]);
