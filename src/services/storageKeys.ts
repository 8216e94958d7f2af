import type { KeyValueStorage } from './deviceServices';

export const PREFERENCES_KEY = 'preferences';

export function getEditQueueKey(accountId: string): string {
  return `edits/${accountId}`;
}

const CACHE_PREFIX = 'cache/';

export function getCachePrefix(accountId: string): string {
  return `${CACHE_PREFIX}${accountId}/`;
}

export async function removeCaches(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await storage.multiRemove(keys);
}
