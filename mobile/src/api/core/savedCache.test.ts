import { cacheStorage, selectItemsToSave, SAVED_CACHE_BYTES } from './savedCache';

const item = (url, data, more = {}) => ({
  status: 'fulfilled',
  originalArgs: { url },
  data,
  fulfilledTimeStamp: 1,
  ...more,
});

test('what is saved fits Android’s limit, and main screens outlast single records', () => {
  const large = () => ({ items: Array.from({ length: 2000 }, (_, index) => ({ name: `कदंब "फंड" ${index}` })) });
  const funds = Array.from({ length: 60 }, (_, index) => [
    `fund ${index}`,
    item(`/api/funds/0a1b2c3d-0000-4000-8000-${index}`, large(), { fulfilledTimeStamp: 100 + index }),
  ]);
  const saved = selectItemsToSave({ portfolio: item('/api/portfolio', large()), ...Object.fromEntries(funds) });

  const bytes = Buffer.byteLength(JSON.stringify({ queries: saved }));
  expect(bytes).toBeLessThan(SAVED_CACHE_BYTES);
  expect(bytes).toBeGreaterThan(SAVED_CACHE_BYTES * 0.9);
  expect(Object.keys(saved).slice(0, 3)).toEqual(['portfolio', 'fund 59', 'fund 58']);
});

test('an answer is kept through a failed reload, but not once its record is gone', () => {
  const saved = selectItemsToSave({
    reloading: item('/a', { n: 1 }, { status: 'pending' }),
    failed: item('/b', { n: 2 }, { status: 'rejected', error: { status: 503 } }),
    gone: item('/c', { n: 3 }, { status: 'rejected', error: { status: 404 } }),
    neverLoaded: item('/d', undefined, { status: 'pending' }),
  });
  expect(saved).toEqual({ reloading: item('/a', { n: 1 }), failed: item('/b', { n: 2 }) });
});

test('the device is written to when an answer changes, goes or grows newer, and not for a mere reload', async () => {
  const writes = [];
  const device = { setItem: async (_key, text) => writes.push(text), getItem: async () => writes.at(-1) };
  const storage = cacheStorage(device);
  const writesAfter = (queries) => storage.setItem('cache', { queries }).then(() => writes.length);
  const data = { items: [{ nav: '10.00' }, { nav: '10.00' }] };

  expect(await writesAfter({ a: item('/a', data) })).toBe(1);
  expect(await storage.getItem('cache')).toEqual({ queries: { a: item('/a', data) } });
  expect(await writesAfter({ a: item('/a', data, { status: 'pending' }) })).toBe(1);
  expect(await writesAfter({ a: item('/a', data, { fulfilledTimeStamp: 5000 }) })).toBe(1);
  expect(await writesAfter({ a: item('/a', data, { fulfilledTimeStamp: 90_000 }) })).toBe(2);
  expect(await writesAfter({ a: item('/a', { items: [] }, { fulfilledTimeStamp: 90_001 }) })).toBe(3);
  expect(await writesAfter({})).toBe(4);
  expect(await storage.getItem('cache')).toEqual({ queries: {} });
});
