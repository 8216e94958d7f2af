import type { CDPSession, Locator, Page } from 'playwright-core';

import type { Language } from '../../src/domain/api.generated';

import type { Accounts } from './Accounts';
import type { ApiRouter } from './ApiRouter';
import type { DevServer } from './DevServer';

/** What all scenes of one language share. */
export interface RunContext {
  language: Language;
  webUrl: string;
  server: DevServer;
  accounts: Accounts;
}

export interface SceneContext extends RunContext {
  page: Page;
  cdpSession: CDPSession;
  router: ApiRouter;
}

export type Step = (context: SceneContext) => Promise<unknown>;

export type Target = (context: SceneContext) => Locator;

/** Scenes run concurrently, each from empty storage. None may change a shared account. */
export interface Scene {
  name: string;
  steps: Step[];
  /** The element that proves the state. The capture waits for it and scrolls it into view. */
  expected: Target;
  /** Captures the scroll view of `expected` from the top. The last page always shows its end. */
  maxPageCount?: number;
}

export interface SceneSet {
  scenes: Scene[];
  /** The number in the first scene's file name. */
  firstNumber: number;
  /** Makes the changes to shared accounts that the scenes need, once for each language. */
  prepareAccounts(context: RunContext): Promise<void>;
}
