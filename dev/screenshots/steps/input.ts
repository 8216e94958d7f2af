import type { ParseKeys } from 'i18next';

import { getScrollView, scrollToEnd, waitForIdlePage } from '../pageLayout';
import type { Step, Target } from '../scene';
import { findControl, findField, type Role } from '../targets';

const SWIPE_DISTANCE = 150;
const SWIPE_INCREMENT = 15;

export function tapTarget(target: Target): Step {
  return (context) => target(context).tap();
}

export function tapControl(key: ParseKeys, role?: Role): Step {
  return tapTarget(findControl(key, role));
}

export function fillField(key: ParseKeys, text: string): Step {
  return (context) => findField(key)(context).fill(text);
}

export function waitForTarget(target: Target): Step {
  return (context) => target(context).waitFor();
}

/** Renders the rows that the virtualized list around `target` has not mounted yet. */
export function scrollListToEnd(target: Target): Step {
  return async (context) => scrollToEnd(context, await getScrollView(target(context)));
}

export function swipeLeft(target: Target): Step {
  return async (context) => {
    await target(context).scrollIntoViewIfNeeded();
    await waitForIdlePage(context);
    const box = await target(context).boundingBox();
    if (!box) throw new Error('the swipe target has no bounding box');
    for (let distance = 0; distance <= SWIPE_DISTANCE; distance += SWIPE_INCREMENT) {
      await context.cdpSession.send('Input.dispatchTouchEvent', {
        type: distance === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: box.x + box.width - distance, y: box.y + box.height / 2 }],
      });
    }
    await context.cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  };
}
