/** Adds the token and a timeout to each request, and converts its failures to typed errors. */
import type { ErrorResponse } from '../../domain/api.generated';

import { ApiError, ConnectionError, hasErrorCode } from './errors';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface TransportCallbacks {
  getToken(): string | undefined;
  onTokenRefused(token: string): void;
  onReachabilityChange(isReachable: boolean): void;
}

type RequestFunction<Data> = (options: {
  signal: AbortSignal;
  headers: Record<string, string>;
}) => Promise<{ data?: Data; error?: ErrorResponse; response: Response }>;

export type RequestSender = <Data>(
  request: RequestFunction<Data>,
  options?: { timeoutMs?: number; token?: string },
) => Promise<Data>;

async function fetchData<Data>(
  request: RequestFunction<Data>,
  token: string | undefined,
  timeoutMs: number,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { data, error, response } = await request({
    signal: controller.signal,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  })
    .catch((cause: unknown) => {
      throw new ConnectionError(`request failed or exceeded timeoutMs=${timeoutMs}`, { cause });
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) return data as Data;
  // A reply without `code` comes from a proxy or a captive portal.
  if (!error?.code || error.code === 'database_unavailable') {
    throw new ConnectionError(`API unavailable, status=${response.status}`);
  }
  throw new ApiError(error);
}

export function createRequestSender(callbacks: TransportCallbacks): RequestSender {
  return async (request, { timeoutMs = DEFAULT_TIMEOUT_MS, token = callbacks.getToken() } = {}) => {
    try {
      const data = await fetchData(request, token, timeoutMs);
      callbacks.onReachabilityChange(true);
      return data;
    } catch (error) {
      callbacks.onReachabilityChange(error instanceof ApiError);
      if (token && hasErrorCode(error, 'unauthenticated')) callbacks.onTokenRefused(token);
      throw error;
    }
  };
}
