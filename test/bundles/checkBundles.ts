/** Exports the production entry for both platforms and inspects what it would ship. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'namiar-bundles-'));

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listProjectModules(platform: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));
  return sources.filter(
    (source: string) => /\.tsx?$/.test(source) && !source.includes('node_modules'),
  );
}

before(() => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = [
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ];
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--platform', 'ios', ...options],
    {
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.namiar.example' },
    },
  );
});

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle has no project module outside src/ but the production entry`, () => {
    const otherModules = listProjectModules(platform).filter(
      (source) => !source.startsWith('/src/'),
    );

    assert.deepEqual(otherModules, ['/index.ts']);
  });

  test(`the ${platform} bundle has no test login`, () => {
    const bundle = readFileSync(getBundlePath(platform), 'latin1');

    assert.equal(bundle.match(/namiar-dev|@example\.com/)?.[0], undefined);
  });
}
