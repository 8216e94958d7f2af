import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { TokenStorage } from '../services/deviceServices';

import { loadPersistedStore } from './loadPersistedStore';

const schema = z.object({
  /** The account whose data is on this phone. With a null `token`, its session has expired. */
  account: z.object({ id: z.string(), email: z.string() }).nullable(),
  token: z.string().nullable(),
  /** Tokens of sign-outs that the server has not confirmed yet. */
  tokensToRevoke: z.array(z.string()),
});

export type Authentication = z.infer<typeof schema>;

export function loadAuthenticationStore(
  tokenStorage: TokenStorage,
  onWriteError: (error: unknown) => void,
): Promise<StoreApi<Authentication>> {
  return loadPersistedStore<Authentication>({
    schema,
    initialState: { account: null, token: null, tokensToRevoke: [] },
    readValue: () => tokenStorage.readValue(),
    writeValue: (value) => tokenStorage.writeValue(value),
    onWriteError,
  });
}
