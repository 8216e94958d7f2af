import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** The bundle's API address. It has no port, so that Metro's cache stays valid between runs. */
export const API_PATH = '/api';

/** Exports the dev entry for the web, and returns a directory that is removed at exit. */
export async function exportWebBuild(): Promise<string> {
  const directory = mkdtempSync(path.join(tmpdir(), 'namiar-web-'));
  const execution = promisify(execFile)(
    'node_modules/.bin/expo',
    ['export', '--platform', 'web', '--output-dir', directory, 'dev'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_PATH } },
  );
  process.once('exit', () => {
    execution.child.kill();
    rmSync(directory, { recursive: true, force: true });
  });
  await execution;
  return directory;
}

/** Serves `directory` on a free loopback port until the process exits, and returns the address. */
export async function serveWebBuild(directory: string): Promise<string> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    // A path without an extension is a deep link into the app.
    readFile(path.join(directory, path.extname(pathname) ? pathname : 'index.html')).then(
      (content) => response.end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
