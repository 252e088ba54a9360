import type { KeyValueStorage } from '@/outside';

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
}

export async function keysUnder(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readAllUnder<Value>(storage: KeyValueStorage, prefix: string): Promise<Value[]> {
  const keys = await keysUnder(storage, prefix);
  const values = await Promise.all(keys.map((key) => readJson<Value>(storage, key)));
  return values.filter((value) => value !== null);
}
