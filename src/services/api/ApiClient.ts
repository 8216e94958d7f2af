import createClient, { type Client } from 'openapi-fetch';

import type * as Api from '../../domain/api.generated';
import { createTaskQueue } from '../createTaskQueue';

import { createRequestSender, type RequestSender, type TransportCallbacks } from './transport';

// The server stops waiting for the language model after 20 s.
const MODEL_REQUEST = { timeoutMs: 25_000 };

/** One method for each route of the server. */
export class ApiClient {
  private readonly http: Client<Api.paths>;
  private readonly sendRequest: RequestSender;
  // A registration and its removal must reach the server in order.
  private readonly enqueuePushRequest = createTaskQueue();

  constructor(baseUrl: string, callbacks: TransportCallbacks) {
    this.http = createClient<Api.paths>({ baseUrl });
    this.sendRequest = createRequestSender(callbacks);
  }

  signUp(body: Api.SignUpRequest): Promise<Api.SessionGrant> {
    return this.sendRequest((init) => this.http.POST('/auth/signup', { ...init, body }));
  }

  signIn(body: Api.SignInRequest): Promise<Api.SessionGrant> {
    return this.sendRequest((init) => this.http.POST('/auth/signin', { ...init, body }));
  }

  signOut(token: string): Promise<void> {
    return this.sendRequest((init) => this.http.POST('/auth/signout', init), { token });
  }

  requestMagicLink(body: Api.MagicLinkRequest): Promise<void> {
    return this.sendRequest((init) => this.http.POST('/auth/magic', { ...init, body }));
  }

  consumeMagicLink(body: Api.MagicLinkToken): Promise<Api.MagicLinkGrant> {
    return this.sendRequest((init) => this.http.POST('/auth/magic/consume', { ...init, body }));
  }

  getAccount(): Promise<Api.Account> {
    return this.sendRequest((init) => this.http.GET('/account', init));
  }

  changeLanguage(body: Api.LanguageChange): Promise<Api.Account> {
    return this.sendRequest((init) => this.http.PUT('/account/language', { ...init, body }));
  }

  changePassword(body: Api.PasswordChange): Promise<Api.SessionGrant> {
    return this.sendRequest((init) => this.http.PUT('/account/password', { ...init, body }));
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest((init) => this.http.DELETE('/account', init));
  }

  refreshPlan(): Promise<Api.Plan> {
    return this.sendRequest((init) => this.http.POST('/plan/refresh', init));
  }

  registerPushDevice(body: Api.PushRegistration): Promise<void> {
    return this.enqueuePushRequest(() =>
      this.sendRequest((init) => this.http.PUT('/push-device', { ...init, body })),
    );
  }

  unregisterPushDevice(): Promise<void> {
    return this.enqueuePushRequest(() =>
      this.sendRequest((init) => this.http.DELETE('/push-device', init)),
    );
  }

  getProfile(): Promise<Api.Profile | null> {
    return this.sendRequest((init) => this.http.GET('/profile', init));
  }

  saveProfile(body: Api.ProfileInput): Promise<Api.Profile> {
    return this.sendRequest((init) => this.http.PUT('/profile', { ...init, body }));
  }

  changeThreshold(body: Api.ThresholdChange): Promise<Api.Profile> {
    return this.sendRequest((init) => this.http.PUT('/profile/threshold', { ...init, body }));
  }

  suggestProfile(body: Api.SuggestionRequest): Promise<Api.Suggestion> {
    return this.sendRequest(
      (init) => this.http.POST('/profile/suggestions', { ...init, body }),
      MODEL_REQUEST,
    );
  }

  previewProfile(body: Api.ProfileCriteria): Promise<Api.ProfilePreview> {
    return this.sendRequest((init) => this.http.POST('/profile/preview', { ...init, body }));
  }

  searchCpvCodes(body: Api.CpvSearchRequest): Promise<Api.CpvSearchResult> {
    return this.sendRequest((init) => this.http.POST('/cpv/search', { ...init, body }));
  }

  getMatchStatus(): Promise<Api.MatchStatus> {
    return this.sendRequest((init) => this.http.GET('/matches/status', init));
  }

  requestMatchCheck(): Promise<Api.MatchStatus> {
    return this.sendRequest((init) => this.http.POST('/matches/check', init));
  }

  listCurrentMatches(): Promise<Api.MatchPage> {
    return this.sendRequest((init) => this.http.GET('/matches', init));
  }

  listArchivedMatches(cursor: string): Promise<Api.MatchPage> {
    return this.sendRequest((init) =>
      this.http.GET('/matches/archive', { ...init, params: { query: { cursor } } }),
    );
  }

  getTender(tenderId: string): Promise<Api.TenderDetail> {
    return this.sendRequest((init) =>
      this.http.GET('/tenders/{tender_id}', { ...init, params: { path: { tender_id: tenderId } } }),
    );
  }

  explainTender(tenderId: string): Promise<Api.TenderExplanation> {
    return this.sendRequest(
      (init) =>
        this.http.POST('/tenders/{tender_id}/explanation', {
          ...init,
          params: { path: { tender_id: tenderId } },
        }),
      MODEL_REQUEST,
    );
  }

  getStatistics(tenderId: string): Promise<Api.Statistics> {
    return this.sendRequest((init) =>
      this.http.GET('/tenders/{tender_id}/statistics', {
        ...init,
        params: { path: { tender_id: tenderId } },
      }),
    );
  }

  listChanges(): Promise<Api.ChangeSummary[]> {
    return this.sendRequest((init) => this.http.GET('/changes', init));
  }

  listWorkspaceEntries(): Promise<Api.WorkspaceEntry[]> {
    return this.sendRequest((init) => this.http.GET('/workspace', init));
  }

  applyEdits(body: Api.EditBatch): Promise<Api.EditBatchResult> {
    return this.sendRequest((init) => this.http.POST('/workspace/edits', { ...init, body }));
  }
}
