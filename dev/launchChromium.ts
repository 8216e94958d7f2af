import { execFileSync } from 'node:child_process';

import { chromium, type Browser } from 'playwright-core';

/** Starts the Chromium at `CHROMIUM_PATH`, or else `chromium` on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
