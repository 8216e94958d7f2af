import { createTaskQueue } from './createTaskQueue';
import type { KeyValueStorage } from './deviceServices';

// Android's AsyncStorage holds about 2 MB per key and 6 MB in total. A chunk stays under 1 MB at
// three bytes per UTF-16 code unit, and the total leaves space for the edit queue.
const CHUNK_MAX_LENGTH = 300_000;
const TOTAL_MAX_LENGTH = 4_000_000;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const end = start + CHUNK_MAX_LENGTH;
    const splitsSurrogatePair = (value.codePointAt(end - 1) ?? 0) > 0xffff;
    const chunk = value.slice(start, splitsSurrogatePair ? end - 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

/** Size-limited storage for the query cache. A value is stored under `<prefix><key>#<index>`. */
export class CacheStorage {
  private readonly valueLengths = new Map<string, number>();
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async entries(): Promise<[string, string][]> {
    const chunkKeys = await this.listChunkKeys(this.prefix);
    const chunks = chunkKeys.length > 0 ? await this.storage.multiGet(chunkKeys) : [];
    const values = new Map<string, string>();
    for (const [chunkKey, chunk] of chunks) {
      const key = chunkKey.slice(this.prefix.length, chunkKey.lastIndexOf('#'));
      values.set(key, (values.get(key) ?? '') + chunk);
    }
    values.forEach((value, key) => this.valueLengths.set(key, value.length));
    return [...values];
  }

  async getItem(key: string): Promise<string | undefined> {
    return new Map(await this.entries()).get(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.enqueueTask(async () => {
      this.checkTotalLength(key, value.length);
      const chunkPrefix = `${this.prefix}${key}#`;
      const previousKeys = await this.listChunkKeys(chunkPrefix);
      const chunks = splitIntoChunks(value).map((chunk, index): [string, string] => [
        chunkPrefix + String(index).padStart(2, '0'),
        chunk,
      ]);
      const obsoleteKeys = previousKeys.slice(chunks.length);
      if (chunks.length > 0) await this.storage.multiSet(chunks);
      if (obsoleteKeys.length > 0) await this.storage.multiRemove(obsoleteKeys);
      this.valueLengths.set(key, value.length);
    });
  }

  removeItem(key: string): Promise<void> {
    return this.setItem(key, '');
  }

  waitForWrites(): Promise<void> {
    return this.enqueueTask(async () => undefined);
  }

  private checkTotalLength(key: string, valueLength: number): void {
    const lengths = new Map(this.valueLengths).set(key, valueLength);
    const totalLength = [...lengths.values()].reduce((sum, length) => sum + length);
    if (totalLength > TOTAL_MAX_LENGTH) {
      throw new Error(`key=${key} not cached: totalLength=${totalLength} exceeds the limit`);
    }
  }

  private async listChunkKeys(keyPrefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)).sort();
  }
}
