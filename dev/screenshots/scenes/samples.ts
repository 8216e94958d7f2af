import type { SceneSet } from '../scene';
import { TENDERS } from '../seed';

import { accountScenes } from './account';
import { authenticationScenes } from './authentication';
import { journeyScene } from './journey';
import { matchScenes } from './matches';
import { preparationScenes } from './preparation';
import { profileScenes } from './profile';
import { settingsScenes } from './settings';
import { tenderScenes } from './tender';
import { workspaceScenes } from './workspace';

/** The scenes that run on the sample notices and the seeded accounts. */
export const sampleSceneSet: SceneSet = {
  firstNumber: 1,
  scenes: [
    ...authenticationScenes,
    ...profileScenes,
    ...matchScenes,
    ...tenderScenes,
    ...preparationScenes,
    ...workspaceScenes,
    ...settingsScenes,
    ...accountScenes,
    journeyScene,
  ],
  // An explanation fills the tender's checklist, which other scenes show.
  async prepareAccounts({ accounts }) {
    await accounts.explainTender(TENDERS.withMovedDeadline);
    await accounts.explainTender(TENDERS.withLots);
  },
};
