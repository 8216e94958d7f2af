import type { KeyValueStorage, TokenStorage } from '../src/services/deviceServices';

const VALUE_MAX_BYTES = 2 * 1024 * 1024;
const TOTAL_MAX_BYTES = 6 * 1024 * 1024;

function checkNotEmpty(items: readonly unknown[]) {
  if (items.length === 0) throw new Error('AsyncStorage requires a non-empty array');
}

/** AsyncStorage with Android's limits: an oversized value is written, but cannot be read. */
export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** Lower it to simulate a full disk. */
  totalMaxBytes = TOTAL_MAX_BYTES;

  async getItem(key: string) {
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > VALUE_MAX_BYTES) {
      throw new Error(`key=${key} exceeds VALUE_MAX_BYTES=${VALUE_MAX_BYTES}`);
    }
    return value;
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );
  }

  async multiSet(entries: readonly (readonly [string, string])[]) {
    checkNotEmpty(entries);
    const values = new Map([...this.values, ...entries]);
    const totalBytes = [...values].flat().reduce((sum, text) => sum + Buffer.byteLength(text), 0);
    if (totalBytes > this.totalMaxBytes) {
      throw new Error(`totalBytes=${totalBytes} exceeds totalMaxBytes=${this.totalMaxBytes}`);
    }
    this.values = values;
  }

  async multiRemove(keys: readonly string[]) {
    checkNotEmpty(keys);
    keys.forEach((key) => this.values.delete(key));
  }
}

export class MemoryTokenStorage implements TokenStorage {
  value: string | null = null;

  async readValue() {
    return this.value;
  }

  async writeValue(value: string) {
    this.value = value;
  }
}
