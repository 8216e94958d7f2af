import openApi from '../server/openapi.json';
import type * as Api from '../src/domain/api.generated';
import { applyEdits } from '../src/domain/edits';

import {
  buildAccount,
  buildExplanation,
  buildGrant,
  buildMatchStatus,
  buildPlan,
  buildProfile,
  buildStatistics,
  buildTender,
  PAVING_CPV,
  ROAD_CPV,
} from './factories';
import { installFakeWebSocket, type FakeWebSocket } from './FakeWebSocket';

export const API_URL = 'https://api.namiar.test';

export type OperationId = Exclude<keyof Api.operations, 'get_health'>;
type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : void;
type RequestBody<Id extends OperationId> = JsonContent<Api.operations[Id]['requestBody']>;
type Responses<Id extends OperationId> = Api.operations[Id]['responses'];
type ResponseBody<Id extends OperationId> = JsonContent<
  Responses<Id>[Exclude<keyof Responses<Id>, 'default'>]
>;
type Handlers = { [Id in OperationId]: (body: RequestBody<Id>, url: URL) => ResponseBody<Id> };

const ROUTES = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId }]) => ({
    operationId: operationId as OperationId,
    pattern: new RegExp(`^${method} ${path.replace(/{\w+}/g, '[^/]+')}$`, 'i'),
  })),
);

function findOperationId(method: string, { pathname }: URL) {
  const route = ROUTES.find(({ pattern }) => pattern.test(`${method} ${pathname}`));
  if (!route) throw new Error(`openapi.json has no route for ${method} ${pathname}`);
  return route.operationId;
}

/** The API of one account behind the global `fetch` and `WebSocket`. It has none of the server's rules. */
export class MemoryApi {
  isReachable = true;
  account = buildAccount();
  plan = buildPlan();
  profile: Api.Profile | null = buildProfile();
  status = buildMatchStatus();
  /** `get_tender` completes a summary with the default details. */
  tenders: (Api.MatchSummary & Partial<Api.TenderDetail>)[] = [buildTender()];
  entries: Api.WorkspaceEntry[] = [];

  readonly handlers: Handlers = {
    sign_up: () => buildGrant({ account: this.account }),
    sign_in: () => buildGrant({ account: this.account }),
    sign_out: () => undefined,
    request_magic_link: () => undefined,
    consume_magic_link: () => ({
      ...buildGrant({ account: this.account }),
      passwordRevoked: false,
    }),
    get_account: () => this.account,
    delete_account: () => undefined,
    change_language: ({ language }) => (this.account = { ...this.account, language }),
    change_password: () => buildGrant({ account: this.account, token: 'token-2' }),
    get_profile: () => this.profile,
    save_profile: (input) => {
      const cpvCodes = [ROAD_CPV, PAVING_CPV].filter(({ code }) => input.cpvCodes.includes(code));
      return (this.profile = buildProfile({ ...input, cpvCodes }));
    },
    change_threshold: (change) => (this.profile = buildProfile({ ...this.profile, ...change })),
    suggest_profile: () => ({ keywords: [], cpvCodes: [] }),
    preview_profile: () => ({ matchingTenderCount: 12, openTenderCount: 1240 }),
    search_cpv_codes: () => ({ entries: [], problems: [], isCodeList: false }),
    get_match_status: () => this.status,
    request_match_check: () => (this.status = { ...this.status, isChecking: true }),
    list_current_matches: () => ({ matches: this.tenders, olderCursor: null }),
    list_archived_matches: () => ({ matches: [], olderCursor: null }),
    get_tender: (_body, url) =>
      buildTender(
        this.tenders.find(
          ({ tenderId }) => url.pathname === `/tenders/${encodeURIComponent(tenderId)}`,
        ),
      ),
    list_changes: () => this.tenders.flatMap(({ changes = [] }) => changes),
    explain_tender: () => buildExplanation(),
    get_statistics: () => buildStatistics(),
    list_workspace_entries: () => this.entries,
    apply_edits: ({ edits }) => {
      this.entries = [...applyEdits(this.entries, edits).values()];
      return { entries: this.entries, rejectedEdits: [] };
    },
    refresh_plan: () => this.plan,
    register_push_device: () => undefined,
    unregister_push_device: () => undefined,
  };

  private readonly requests: { operationId: OperationId; body: unknown }[] = [];
  private readonly faults = new Map<OperationId, (request: Request) => Promise<Response>>();
  private readonly sockets: FakeWebSocket[] = [];

  installGlobals() {
    globalThis.fetch = (request) => this.handleRequest(request as Request);
    installFakeWebSocket((socket) => {
      this.sockets.push(socket);
      void Promise.resolve().then(() =>
        this.isReachable ? socket.acceptConnection() : socket.close(),
      );
    });
  }

  failOperation(
    operationId: OperationId,
    { status = 500, ...fields }: Partial<Api.ErrorResponse> & { status?: number } = {},
  ) {
    const error: Api.ErrorResponse = {
      code: 'internal_error',
      message: `operationId=${operationId} failed`,
      retryAfterSeconds: null,
      ...fields,
    };
    this.faults.set(operationId, async () => Response.json(error, { status }));
  }

  /** Leaves each request without a reply until the client aborts it. */
  suspendOperation(operationId: OperationId) {
    this.faults.set(
      operationId,
      (request) =>
        new Promise((_resolve, reject) =>
          request.signal.addEventListener('abort', () => reject(request.signal.reason)),
        ),
    );
  }

  restoreOperation(operationId: OperationId) {
    this.faults.delete(operationId);
  }

  publishEvent(type: Api.EventType) {
    this.sockets.forEach((socket) => socket.deliverEvent({ type }));
  }

  listRequestBodies<Id extends OperationId>(operationId: Id) {
    return this.requests
      .filter((request) => request.operationId === operationId)
      .map(({ body }) => body as RequestBody<Id>);
  }

  private async handleRequest(request: Request) {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const operationId = findOperationId(request.method, url);
    const body: unknown = request.body ? JSON.parse(await request.text()) : undefined;
    this.requests.push({ operationId, body });

    const fault = this.faults.get(operationId);
    if (fault) return fault(request);
    const reply = this.handlers[operationId](body as never, url);
    return reply === undefined ? new Response(null, { status: 204 }) : Response.json(reply);
  }
}
