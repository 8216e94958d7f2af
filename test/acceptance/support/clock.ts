/** The phone's and the server's clocks start at the same fixed time, and then run. */
import { server } from './server';

/** A Monday. */
export const START_TIME = '2027-05-10T12:00:00+02:00';

/** Replaces only `Date`. Timers stay real, because the network is real. */
export function startPhoneClock() {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    advanceTimers: 5,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

export async function setCurrentTime(time: string) {
  await server.setClock(time);
  jest.setSystemTime(new Date(time));
}

/** Advances the time past the 180 days for which a token is valid. */
export function expireTokens() {
  return setCurrentTime('2027-12-01T12:00:00+01:00');
}
