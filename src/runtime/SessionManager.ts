import { createStore, type StoreApi } from 'zustand';

import type { SessionGrant } from '../domain/api.generated';
import { ApiClient } from '../services/api/ApiClient';
import { hasErrorCode } from '../services/api/errors';
import { createTaskQueue } from '../services/createTaskQueue';
import type { DeviceServices } from '../services/deviceServices';
import { getEditQueueKey, removeCaches } from '../services/storageKeys';
import type { Authentication } from '../store/authentication';

import { loadAccountRuntime, type AccountRuntime } from './accountRuntime';
import { queryKeys } from './queryKeys';
import { updateQueryData } from './updateQueryData';

interface SessionManagerOptions {
  services: DeviceServices;
  authentication: StoreApi<Authentication>;
  clearNotifications(): Promise<void>;
  onReachabilityChange(isReachable: boolean): void;
  onWriteError(error: unknown): void;
}

/** Starts and ends sessions, and with them the account's runtime and its data on the phone. */
export class SessionManager {
  /** The client for routes that need no token. */
  readonly publicApi: ApiClient;
  readonly activeAccount = createStore<{ runtime: AccountRuntime | null }>(() => ({
    runtime: null,
  }));
  // Sessions change one at a time. A password change revokes the old token before its reply
  // delivers the new one, so a refusal of the old token must wait for that reply.
  private readonly enqueueTransition = createTaskQueue();

  constructor(private readonly options: SessionManagerOptions) {
    this.publicApi = this.createApiClient(null);
  }

  /** Opens the stored session without contacting the server, so that it works offline. */
  async restoreSession(): Promise<void> {
    const { account, token } = this.options.authentication.getState();
    if (!account) {
      // The app may have been terminated during a sign-out.
      await this.removeCachesAndReminders();
    } else if (token) {
      this.activeAccount.setState({ runtime: await this.loadRuntime(account.id) });
    }
  }

  /** Sends a request that grants a session, and makes that session the current one. */
  startSession<Grant extends SessionGrant>(requestGrant: () => Promise<Grant>): Promise<Grant> {
    return this.enqueueTransition(async () => {
      const grant = await requestGrant();
      await this.applyGrant(grant);
      return grant;
    });
  }

  /** Removes the account's cache, queue and reminders. The server is told when it is reachable. */
  endSession(): Promise<void> {
    const { authentication, services } = this.options;
    return this.enqueueTransition(async () => {
      const { account } = authentication.getState();
      if (!account) return;
      this.replaceCredentials({ account: null, token: null });
      await this.closeActiveAccount();
      await Promise.all([
        this.removeCachesAndReminders(),
        services.storage.multiRemove([getEditQueueKey(account.id)]),
      ]);
    });
  }

  /** Finishes earlier sign-outs on the server, which also removes their push registrations. */
  async revokePendingTokens(): Promise<void> {
    const { authentication } = this.options;
    for (const token of authentication.getState().tokensToRevoke) {
      try {
        await this.publicApi.signOut(token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) return;
      }
      authentication.setState(({ tokensToRevoke }) => ({
        tokensToRevoke: tokensToRevoke.filter((other) => other !== token),
      }));
    }
  }

  /** Stops the account's requests and cache writes. Its stored data stays. */
  async closeActiveAccount(): Promise<void> {
    const { runtime } = this.activeAccount.getState();
    this.activeAccount.setState({ runtime: null });
    await runtime?.closeRuntime();
  }

  private async applyGrant({ token, account }: SessionGrant): Promise<void> {
    if (this.options.authentication.getState().account?.id !== account.id) {
      // The previous account's queued edits stay under its own key until it signs in again.
      await this.closeActiveAccount();
      await this.removeCachesAndReminders();
    }
    this.replaceCredentials({ account: { id: account.id, email: account.email }, token });

    const runtime = this.activeAccount.getState().runtime ?? (await this.loadRuntime(account.id));
    updateQueryData(runtime.queryClient, [queryKeys.account], account);
    this.activeAccount.setState({ runtime });
  }

  /** Keeps the cache, the queue and the reminders for the account's next sign-in. */
  private expireSession(refusedToken: string): Promise<void> {
    return this.enqueueTransition(async () => {
      if (this.options.authentication.getState().token !== refusedToken) return;
      this.options.authentication.setState({ token: null });
      await this.closeActiveAccount();
    });
  }

  /** A failure must not block a start or a sign-in. No account reads another's cache keys. */
  private async removeCachesAndReminders(): Promise<void> {
    const { services, clearNotifications } = this.options;
    await Promise.all([removeCaches(services.storage), clearNotifications()]).catch(
      (error: unknown) => console.warn('removing caches and reminders failed', error),
    );
  }

  private replaceCredentials(credentials: Pick<Authentication, 'account' | 'token'>): void {
    this.options.authentication.setState(({ token, tokensToRevoke }) => ({
      ...credentials,
      tokensToRevoke: token ? [...tokensToRevoke, token] : tokensToRevoke,
    }));
    void this.revokePendingTokens();
  }

  private loadRuntime(accountId: string): Promise<AccountRuntime> {
    const { services, onWriteError } = this.options;
    const api = this.createApiClient(accountId);
    return loadAccountRuntime({ accountId, api, storage: services.storage, onWriteError });
  }

  /** The client sends a token only while `accountId` is the account that is signed in. */
  private createApiClient(accountId: string | null): ApiClient {
    const { services, authentication, onReachabilityChange } = this.options;
    return new ApiClient(services.apiUrl, {
      getToken() {
        const { account, token } = authentication.getState();
        return token && account?.id === accountId ? token : undefined;
      },
      onTokenRefused: (token) => void this.expireSession(token),
      onReachabilityChange,
    });
  }
}
