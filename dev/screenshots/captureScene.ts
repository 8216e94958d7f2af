import type { Browser, Page, ViewportSize } from 'playwright-core';

import { ApiRouter } from './ApiRouter';
import {
  getScrollView,
  isScrolledToEnd,
  resizePage,
  scrollByPage,
  scrollToElement,
  scrollToEnd,
  scrollToStart,
  waitForIdlePage,
} from './pageLayout';
import type { RunContext, Scene, SceneContext } from './scene';
import { TIMEOUT_MS } from './waitUntil';

const TIMER_MAX_DELAY_MS = 5000;

export interface Capture {
  size: ViewportSize;
  /** One PNG image for each page of the scroll view. */
  images: Buffer[];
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

function takeScreenshot({ page }: SceneContext): Promise<Buffer> {
  return page.screenshot({ animations: 'disabled' });
}

async function captureImages(
  context: SceneContext,
  { expected, maxPageCount }: Scene,
): Promise<Buffer[]> {
  const locator = expected(context);
  await locator.waitFor();
  await waitForIdlePage(context);
  if (!maxPageCount) {
    await scrollToElement(context, locator);
    return [await takeScreenshot(context)];
  }

  const scrollView = await getScrollView(locator);
  await scrollToStart(context, scrollView);
  const images = [await takeScreenshot(context)];
  while (images.length < maxPageCount && !(await isScrolledToEnd(scrollView))) {
    if (images.length === maxPageCount - 1) await scrollToEnd(context, scrollView);
    else await scrollByPage(context, scrollView);
    images.push(await takeScreenshot(context));
  }
  // A virtualized list may have unmounted `expected`, which the next size needs.
  await scrollToStart(context, scrollView);
  return images;
}

/** Runs the scene's steps once and captures the result at each size. A page error fails it. */
export async function captureScene(
  browser: Browser,
  runContext: RunContext,
  scene: Scene,
  sizes: ViewportSize[],
): Promise<Capture[]> {
  const { language, webUrl, accounts } = runContext;
  const page = await browser.newPage({
    baseURL: webUrl,
    viewport: sizes[0],
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: language,
    timezoneId: 'Europe/Warsaw',
    reducedMotion: 'reduce',
  });
  const errors: unknown[] = [];
  const captures: Capture[] = [];
  try {
    page.setDefaultTimeout(TIMEOUT_MS);
    page.on('pageerror', (error) => errors.push(error));
    await page.context().route(
      ({ origin }) => origin !== webUrl,
      (route) => {
        errors.push(new Error(`blocked a request to url=${route.request().url()}`));
        return route.abort();
      },
    );
    const router = new ApiRouter(accounts.apiUrl);
    await router.attachToPage(page, (error) => errors.push(error));
    await disableLongTimers(page);
    const cdpSession = await page.context().newCDPSession(page);
    const context = { ...runContext, page, router, cdpSession };

    for (const step of scene.steps) await step(context);
    for (const size of sizes) {
      await resizePage(context, size);
      captures.push({ size, images: await captureImages(context, scene) });
    }
  } catch (error) {
    errors.push(error);
  }
  // Read before the page closes, which fails the requests that are still in progress.
  const errorMessage = errors.join('\n');
  await page.close();
  if (errorMessage) throw new Error(errorMessage);
  return captures;
}
