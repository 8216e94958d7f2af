/** Overrides for states that the dev server cannot produce. They precede the launch step. */
import type {
  EditBatch,
  EditBatchResult,
  ErrorCode,
  ErrorResponse,
  MatchStatus,
} from '../../../src/domain/api.generated';
import type { Endpoint } from '../ApiRouter';
import type { Step } from '../scene';

const ERROR_STATUSES = {
  magic_link_expired: 410,
  rate_limited: 429,
  explanation_limit_reached: 429,
  internal_error: 500,
  ai_unavailable: 502,
  mail_unavailable: 503,
} satisfies Partial<Record<ErrorCode, number>>;

export function stallRequest(endpoint: Endpoint): Step {
  return async ({ router }) => router.overrideEndpoint(endpoint, async () => undefined);
}

export function failRequest(
  endpoint: Endpoint,
  code: keyof typeof ERROR_STATUSES = 'internal_error',
): Step {
  const retryAfterSeconds = code === 'rate_limited' ? 300 : null;
  const json: ErrorResponse = { code, message: code, retryAfterSeconds };
  return async ({ router }) =>
    router.overrideEndpoint(endpoint, (route) =>
      route.fulfill({ status: ERROR_STATUSES[code], json }),
    );
}

/** Replaces `fields` in the server's own response. */
export function patchResponse<Body>(endpoint: Endpoint, fields: Partial<Body>): Step {
  return async ({ router }) =>
    router.transformResponse<Body>(endpoint, (body) => ({ ...body, ...fields }));
}

export function patchMatchStatus(fields: Partial<MatchStatus>): Step {
  return patchResponse('GET /matches/status', fields);
}

export function rejectEdits(): Step {
  return async ({ router }) =>
    router.overrideEndpoint('POST /workspace/edits', (route) => {
      const { edits }: EditBatch = route.request().postDataJSON();
      const json: EditBatchResult = {
        entries: [],
        rejectedEdits: edits.map(({ id }) => ({ id, code: 'not_found' })),
      };
      return route.fulfill({ json });
    });
}
