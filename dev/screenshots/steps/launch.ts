/** Steps that load the app. A scene has exactly one of them. */
import type {
  EditBatch,
  EditBatchResult,
  ProfileInput,
  WorkspaceEdit,
  WorkspaceEntry,
} from '../../../src/domain/api.generated';
import { applyEdits } from '../../../src/domain/edits';
import type { Authentication } from '../../../src/store/authentication';
import { saveProfile, type Session } from '../Accounts';
import type { SceneContext, Step } from '../scene';
import { FREE_EMAIL, type TenderSelector } from '../seed';

async function loadApp({ page }: SceneContext, path: string, session?: Session): Promise<void> {
  if (session) {
    const { account, token } = session;
    const state: Authentication = { account, token, tokensToRevoke: [] };
    await page.evaluate(
      (value) => localStorage.setItem('authentication', value),
      JSON.stringify({ version: 1, state }),
    );
  }
  await page.goto(path);
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
}

/** Applies the scene's edits to the responses only. Even opening a tender sends an edit. */
function isolateEdits({ router }: SceneContext, { api }: Session): void {
  const edits: WorkspaceEdit[] = [];

  async function listEntries(): Promise<WorkspaceEntry[]> {
    return [...applyEdits(await api.listWorkspaceEntries(), edits).values()];
  }

  router.overrideEndpoint('GET /workspace', async (route) =>
    route.fulfill({ json: await listEntries() }),
  );
  router.overrideEndpoint('POST /workspace/edits', async (route) => {
    const batch: EditBatch = route.request().postDataJSON();
    edits.push(...batch.edits);
    const json: EditBatchResult = { entries: await listEntries(), rejectedEdits: [] };
    await route.fulfill({ json });
  });
}

async function requestMagicLinkToken({
  accounts,
  server,
  language,
}: SceneContext): Promise<string> {
  const { email } = (await accounts.createAccount()).account;
  await accounts.publicApi.requestMagicLink({ email, language });
  return server.waitForMagicLinkToken(email);
}

export function openSignedOutApp(path = '/'): Step {
  return (context) => loadApp(context, path);
}

export function openSharedAccount(email = FREE_EMAIL, path = '/'): Step {
  return async (context) => {
    const session = await context.accounts.getSharedSession(email);
    isolateEdits(context, session);
    await loadApp(context, path, session);
  };
}

export function openTender(selector: TenderSelector): Step {
  return async (context) => {
    const tenderId = await context.accounts.findTenderId(selector);
    await openSharedAccount(selector.email, `/tenders/${tenderId}`)(context);
  };
}

/** Without `profile`, the app starts on the first setup step. */
export function openNewAccount(profile?: Partial<ProfileInput>): Step {
  return async (context) => {
    const session = await context.accounts.createAccount();
    if (profile) await saveProfile(session, profile);
    await loadApp(context, '/', session);
  };
}

export function openRevokedSession(): Step {
  return async (context) => {
    const session = await context.accounts.createAccount();
    await session.api.signOut(session.token);
    await loadApp(context, '/', session);
  };
}

/** Opens the first magic link of a new account that has a password. */
export function openMagicLink({ isUsed = false } = {}): Step {
  return async (context) => {
    const token = await requestMagicLinkToken(context);
    if (isUsed) await context.accounts.publicApi.consumeMagicLink({ token });
    // A phone delivers a link once, but in a browser the signed-in navigator would read it again.
    await context.page.route('**/auth/magic/consume', async (route) => {
      await context.page.evaluate(() => history.replaceState(history.state, '', '/'));
      await route.fallback();
    });
    await loadApp(context, `/magic-link?token=${token}`);
  };
}
