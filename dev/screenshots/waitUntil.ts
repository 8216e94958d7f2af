import { setTimeout } from 'node:timers/promises';

export const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`not true after ${TIMEOUT_MS} ms: ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
