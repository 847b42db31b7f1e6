const { once } = require('node:events');

module.exports = async function stopServerProcess() {
  // The process drops its database and exits when the channel closes, also when jest is interrupted.
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};
