module.exports = function stopServerProcess() {
  // The process drops its database and exits when the channel closes, also when jest is interrupted.
  globalThis.serverProcess.disconnect();
};
