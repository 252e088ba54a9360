import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { windows } from '@/device/windows';
import { clearStrayFiles } from '@/offline/keptFiles';
import { keepCacheStored, storeAheadOfCache } from '@/offline/storedCache';
import { memoryDevice } from '../../dev/memoryDevice';

async function startCache({ storage }) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } } });
  const user = { id: 'hugo', role: 'helper', permissions: [] };
  await keepCacheStored(client, undefined, storage, user, new AbortController().signal);
  return client;
}

const jobKey = (id) => ['getJob', { params: { id } }, 'reply'];

test("browsing other jobs does not crowd out today's, though it was fetched first", async () => {
  const device = memoryDevice();
  const client = await startCache(device);
  client.setQueryData(jobKey('today'), 'Gate code');
  new QueryObserver(client, { queryKey: jobKey('today') }).subscribe(() => undefined);
  for (let id = 0; id < 6; id++) client.setQueryData(jobKey(id), 'x'.repeat(500_000));

  const restarted = await startCache(device);
  expect(['today', 0].map((id) => restarted.getQueryData(jobKey(id)))).toEqual(['Gate code', undefined]);
});

test('a gallery that was scrolled too far to store keeps its first pages', async () => {
  const device = memoryDevice();
  const key = ['listMedia', { params: { id: 'today' } }, 'pages'];
  const pageParams = [...Array(16).keys()];
  const pages = pageParams.map((at) => ({ items: ['x'.repeat(50_000)], nextCursor: at + 1 }));
  (await startCache(device)).setQueryData(key, { pages, pageParams });
  expect((await startCache(device)).getQueryData(key).pageParams).toEqual(pageParams.slice(0, 8));
});

test('when storage is full, the cache makes room for what a person recorded', async () => {
  const { storage, stored } = memoryDevice();
  stored.set('cache/job', '{}').set('outbox/hugo/1', '{}');
  const setItem = (key, value) =>
    stored.size < 2 ? storage.setItem(key, value) : Promise.reject(new Error('Full'));
  await storeAheadOfCache({ ...storage, setItem }, 'outbox/hugo/2', {});
  expect([...stored.keys()]).toEqual(['outbox/hugo/1', 'outbox/hugo/2']);
  await expect(storeAheadOfCache({ ...storage, setItem }, 'outbox/hugo/3', {})).rejects.toThrow('Full');
});

test("a file that a crash left is cleared, and everybody's queued and drafted ones stay", async () => {
  const device = memoryDevice();
  for (const name of ['queued', 'drafted', 'stray']) device.files.set(name, 'bytes');
  device.stored.set('outbox/hugo/1', JSON.stringify({ file: 'queued' }));
  device.stored.set('draft/fran/2', JSON.stringify({ files: [{ file: 'drafted' }] }));
  await clearStrayFiles({ ...device, windows });
  expect([...device.files.keys()]).toEqual(['queued', 'drafted']);
});
