const { spawn } = require('node:child_process');
const path = require('node:path');
const { createInterface } = require('node:readline');

function spawnServerProcess(serverDirectory) {
  return spawn(path.join(serverDirectory, '.venv/bin/python'), ['-m', 'tests.acceptance_server'], {
    cwd: serverDirectory,
    // Requests to the bulletin stand-in must not go through a configured HTTP proxy.
    env: { ...process.env, no_proxy: '127.0.0.1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function readLauncherUrl(serverProcess) {
  for await (const line of createInterface({ input: serverProcess.stdout })) return line;
  throw new Error('tests.acceptance_server exited before it printed its address');
}

/** Starts one server process, with its own temporary database, for each Jest worker. */
module.exports = async function startServerProcesses({ maxWorkers }, { rootDir }) {
  globalThis.serverProcesses = Array.from({ length: maxWorkers }, () =>
    spawnServerProcess(path.join(rootDir, 'server')),
  );
  const launcherUrls = await Promise.all(globalThis.serverProcesses.map(readLauncherUrl));
  process.env.LAUNCHER_URLS = launcherUrls.join(',');
};
