import type { ViewportSize } from 'playwright-core';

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
import { resetPhonePage, type PhonePage } from './phonePage';
import type { RunContext, Scene, SceneContext } from './scene';

// Steps run at one size, so that a list has the same rows mounted for every `--size`.
const STEP_SIZE = { width: 390, height: 844 };

export interface Capture {
  size: ViewportSize;
  /** One PNG image for each page of the scroll view. */
  images: Buffer[];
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
  phonePage: PhonePage,
  runContext: RunContext,
  scene: Scene,
  sizes: ViewportSize[],
): Promise<Capture[]> {
  const { page, cdpSession, errors } = phonePage;
  const router = new ApiRouter(runContext.accounts.apiUrl);
  const context = { ...runContext, page, cdpSession, router };
  const captures: Capture[] = [];
  await resetPhonePage(phonePage);
  await resizePage(context, STEP_SIZE);
  await router.attachToPage(page, (error) => errors.push(error));
  try {
    for (const step of scene.steps) await step(context);
    for (const size of sizes) {
      await resizePage(context, size);
      captures.push({ size, images: await captureImages(context, scene) });
    }
  } catch (error) {
    // An earlier page error is usually the cause, so both are reported.
    errors.push(error);
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return captures;
}
