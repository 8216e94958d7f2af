import type { Browser, CDPSession, Page } from 'playwright-core';

import type { RunContext } from './scene';
import { TIMEOUT_MS } from './waitUntil';

// An empty document of the app's origin, which gives access to its storage while it is not running.
const BLANK_PATH = '/blank.html';
const TIMER_MAX_DELAY_MS = 5000;

/** A page that emulates a phone. Consecutive scenes reuse it, because a new one is expensive. */
export interface PhonePage {
  page: Page;
  cdpSession: CDPSession;
  /** Page errors and blocked requests since the last reset. */
  errors: unknown[];
}

/** Keeps a toast or a stalled request from timing out before a slow machine has captured it. */
async function disableLongTimers(page: Page): Promise<void> {
  await page.addInitScript((maxDelayMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, _receiver, parameters) {
        return parameters[1] > maxDelayMs ? 0 : Reflect.apply(setTimer, window, parameters);
      },
    });
  }, TIMER_MAX_DELAY_MS);
}

export async function openPhonePage(
  browser: Browser,
  { language, webUrl }: RunContext,
): Promise<PhonePage> {
  const browserContext = await browser.newContext({
    baseURL: webUrl,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: language,
    timezoneId: 'Europe/Warsaw',
    reducedMotion: 'reduce',
  });
  const errors: unknown[] = [];
  browserContext.setDefaultTimeout(TIMEOUT_MS);
  await browserContext.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
  await browserContext.route(
    ({ origin }) => origin !== webUrl,
    (route) => {
      errors.push(new Error(`blocked a request to url=${route.request().url()}`));
      return route.abort();
    },
  );
  // The socket stays silent, so that no live event starts a refetch during a capture.
  await browserContext.routeWebSocket(/\/events$/, () => undefined);

  const page = await browserContext.newPage();
  page.on('pageerror', (error) => errors.push(error));
  await disableLongTimers(page);
  return { page, cdpSession: await browserContext.newCDPSession(page), errors };
}

/** Stops the app and removes the previous scene's routes, network state, storage and errors. */
export async function resetPhonePage({ page, errors }: PhonePage): Promise<void> {
  await page.goto(BLANK_PATH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.evaluate(() => localStorage.clear());
  errors.length = 0;
}
