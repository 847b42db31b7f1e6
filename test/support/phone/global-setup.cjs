const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts the API once for all test files. It has its own process, so that rendering never blocks it. */
module.exports = async function startServerProcess() {
  process.env.TZ = 'UTC';
  const serverProcess = fork(path.join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  const environment = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', () => reject(new Error('The test API did not start; see the error above')));
  });
  Object.assign(process.env, environment);
  globalThis.serverProcess = serverProcess;
};
