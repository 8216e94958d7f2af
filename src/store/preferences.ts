import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { SORT_ORDERS } from '../domain/matchList';
import { REMINDER_OFFSETS } from '../domain/reminders';
import type { KeyValueStorage } from '../services/deviceServices';
import { PREFERENCES_KEY } from '../services/storageKeys';

import { loadPersistedStore } from './loadPersistedStore';

export const LANGUAGE_PREFERENCES = ['system', 'pl', 'en'] as const;

const schema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES).catch('system'),
  reminderOffsets: z.array(z.literal(REMINDER_OFFSETS)).catch([...REMINDER_OFFSETS]),
  isPushEnabled: z.boolean().catch(true),
  sortOrder: z.enum(SORT_ORDERS).catch('relevance'),
  isSmallFirmFilterEnabled: z.boolean().catch(false),
});

/** The settings of this phone. They hold no account data and outlast a sign-out. */
export type Preferences = z.infer<typeof schema>;

export function loadPreferenceStore(
  storage: KeyValueStorage,
  onWriteError: (error: unknown) => void,
): Promise<StoreApi<Preferences>> {
  return loadPersistedStore({
    schema,
    initialState: schema.parse({}),
    readValue: () => storage.getItem(PREFERENCES_KEY),
    writeValue: (value) => storage.setItem(PREFERENCES_KEY, value),
    onWriteError,
  });
}
