import { MemoryStorage } from '../../test/MemoryStorage';

import { CacheStorage } from './CacheStorage';

let storage: MemoryStorage;
let cache: CacheStorage;

function createCache(prefix = 'cache/a/') {
  return new CacheStorage(storage, prefix);
}

beforeEach(() => {
  storage = new MemoryStorage();
  cache = createCache();
});

test('a new instance reads a value of more than ten chunks', async () => {
  const value = Array.from({ length: 500_000 }, (_, index) => index).join();
  await cache.setItem('matches#1', value);

  expect(storage.values.size).toBeGreaterThan(10);
  expect((await createCache().getItem('matches#1')) === value).toBe(true);
});

test('a chunk of three-byte characters stays under 1 MB', async () => {
  await cache.setItem('matches', '–'.repeat(700_000));

  const sizes = [...storage.values.values()].map((chunk) => Buffer.byteLength(chunk));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('no chunk ends inside a surrogate pair', async () => {
  await cache.setItem('matches', `x${'🚧'.repeat(200_000)}`);

  expect([...storage.values.values()].map((chunk) => chunk.isWellFormed())).toEqual([true, true]);
});

test('the later of two concurrent writes replaces every chunk of the earlier', async () => {
  void cache.setItem('matches', 'x'.repeat(700_000));
  void cache.setItem('matches', 'short');

  await cache.waitForWrites();

  expect([...storage.values.values()]).toEqual(['short']);
});

test('removeItem removes only the chunks of its key', async () => {
  await cache.setItem('tender-1', 'x'.repeat(700_000));
  await cache.setItem('tender-10', 'kept');

  await cache.removeItem('tender-1');

  expect(await cache.entries()).toEqual([['tender-10', 'kept']]);
});

test('values under another prefix are not read', async () => {
  await cache.setItem('matches', 'private');

  expect(await createCache('cache/b/').entries()).toEqual([]);
});

test('the total limit includes the values of an earlier run', async () => {
  await createCache().setItem('matches', 'x'.repeat(3_000_000));
  await cache.entries();

  await expect(cache.setItem('tender', 'x'.repeat(1_500_000))).rejects.toThrow('key=tender');
});

test('a full cache of Polish text leaves 1 MB for the edit queue', async () => {
  await cache.setItem('matches', ''.padEnd(4_000_000, 'Remont cząstkowy dróg gminnych w Łodzi. '));

  await expect(storage.setItem('edits/a', 'x'.repeat(1_000_000))).resolves.toBeUndefined();
});
