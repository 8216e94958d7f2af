/** Resizes and scrolls a page, and waits until its layout is final. */
import type { JSHandle, Locator, ViewportSize } from 'playwright-core';

import type { SceneContext } from './scene';
import { waitUntil } from './waitUntil';

// A taller phone has a notch and a home indicator; a shorter one has only a status bar.
const NOTCHED_MIN_HEIGHT = 780;
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };
// Longer than the 50 ms between the render batches of a virtualized list.
const IDLE_INTERVAL_MS = 120;
// The height at the bottom of a scroll view that the tab bar can cover.
const BOTTOM_CLEARANCE = 110;

export type ScrollView = JSHandle<Element>;

/** Waits until no request is pending, the fonts are loaded and the document no longer changes. */
export function waitForIdlePage({ page, router }: SceneContext): Promise<void> {
  return waitUntil('the page is idle', async () => {
    if (router.pendingRequestCount > 0) return false;
    const isUnchanged = await page.evaluate(async (intervalMs) => {
      const previousHtml = document.body.innerHTML;
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML === previousHtml;
    }, IDLE_INTERVAL_MS);
    return isUnchanged && router.pendingRequestCount === 0;
  });
}

export async function resizePage(
  { page, cdpSession }: SceneContext,
  size: ViewportSize,
): Promise<void> {
  const insets = size.height >= NOTCHED_MIN_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(size);
}

/** Returns the nearest scroll view around `locator`, or the root element, which cannot scroll. */
export function getScrollView(locator: Locator): Promise<ScrollView> {
  return locator.evaluateHandle((element): Element => {
    let ancestor = element.parentElement;
    while (ancestor && getComputedStyle(ancestor).overflowY !== 'auto') {
      ancestor = ancestor.parentElement;
    }
    return ancestor ?? document.documentElement;
  });
}

export async function scrollToStart(context: SceneContext, scrollView: ScrollView): Promise<void> {
  await scrollView.evaluate((view) => (view.scrollTop = 0));
  await waitForIdlePage(context);
}

/** Scrolls to the smallest offset at which `locator` is clear of the tab bar. */
export async function scrollToElement(context: SceneContext, locator: Locator): Promise<void> {
  const hasScrolled = await locator.evaluate(
    (element, { view, clearance }) => {
      const previousOffset = view.scrollTop;
      const box = element.getBoundingClientRect();
      const viewBox = view.getBoundingClientRect();
      // Of a tall element, such as a skeleton, only the top needs to be in view.
      view.scrollTop += box.top + Math.min(box.height, clearance) + clearance - viewBox.bottom;
      return view.scrollTop !== previousOffset;
    },
    { view: await getScrollView(locator), clearance: BOTTOM_CLEARANCE },
  );
  if (hasScrolled) await waitForIdlePage(context);
}

export async function scrollByPage(context: SceneContext, scrollView: ScrollView): Promise<void> {
  await scrollView.evaluate(
    (view, clearance) => (view.scrollTop += view.clientHeight - clearance),
    BOTTOM_CLEARANCE,
  );
  await waitForIdlePage(context);
}

export function isScrolledToEnd(scrollView: ScrollView): Promise<boolean> {
  return scrollView.evaluate((view) => view.scrollHeight - view.scrollTop - view.clientHeight <= 1);
}

/** Repeats the scroll, because a virtualized list grows as its rows are mounted. */
export function scrollToEnd(context: SceneContext, scrollView: ScrollView): Promise<void> {
  return waitUntil('the scroll view is at its end', async () => {
    await scrollView.evaluate((view) => (view.scrollTop = view.scrollHeight));
    await waitForIdlePage(context);
    return isScrolledToEnd(scrollView);
  });
}
