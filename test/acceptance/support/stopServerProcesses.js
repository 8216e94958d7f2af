const { once } = require('node:events');

/** Waits for each process to exit, because it drops its database first. */
module.exports = async function stopServerProcesses() {
  await Promise.all(
    globalThis.serverProcesses.map(async (serverProcess) => {
      if (serverProcess.kill()) await once(serverProcess, 'exit');
    }),
  );
};
