import { generateEmail } from '../Accounts';
import type { Scene } from '../scene';
import { PASSWORD } from '../seed';
import { fillField, tapControl, tapTarget, waitForTarget } from '../steps/input';
import { openSignedOutApp } from '../steps/launch';
import { findControl, findField, findFirstMatch, findText } from '../targets';

/** The browser smoke test: a new user's path to a tender, with no overridden response. */
export const journeyScene: Scene = {
  name: 'journey',
  steps: [
    openSignedOutApp(),
    tapControl('authentication.signUp.title'),
    (context) => findField('authentication.email')(context).fill(generateEmail()),
    fillField('authentication.password', PASSWORD),
    tapControl('authentication.signUp.title'),
    fillField('profile.companyName', 'Brukpol'),
    tapControl('common.next'),
    fillField('profile.description', 'Układamy nawierzchnie asfaltowe i chodniki'),
    tapControl('profile.suggest'),
    waitForTarget(findControl('common.removeItem')),
    tapControl('common.next'),
    tapControl('profile.finish'),
    tapTarget(findFirstMatch()),
    waitForTarget(findText('tender.criteria')),
  ],
  expected: findText('tender.timeLeft'),
};
