import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

// Stored with every state. A release that changes a schema increases it and migrates on read.
const FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  schema: z.ZodType<State>;
  initialState: State;
  readValue(): Promise<string | null>;
  writeValue(value: string): Promise<void>;
  onWriteError(error: unknown): void;
}

function parseState<State>(value: string, schema: z.ZodType<State>): State | undefined {
  const envelope = z.object({ version: z.literal(FORMAT_VERSION), state: z.unknown() });
  try {
    return schema.parse(envelope.parse(JSON.parse(value)).state);
  } catch {
    // The error is not logged: it can quote the value, which holds a token or a note.
    console.warn(`stored state does not match FORMAT_VERSION=${FORMAT_VERSION}`);
    return undefined;
  }
}

/** Creates a store from its validated stored state, and writes every later state back. */
export async function loadPersistedStore<State>(
  options: PersistedStoreOptions<State>,
): Promise<StoreApi<State>> {
  const value = await options.readValue();
  const storedState = value === null ? undefined : parseState(value, options.schema);
  const store = createStore<State>(() => storedState ?? options.initialState);
  store.subscribe((state) => {
    options
      .writeValue(JSON.stringify({ version: FORMAT_VERSION, state }))
      .catch(options.onWriteError);
  });
  return store;
}
