import { array, number, object, string } from 'yup';
import type { KeyValueStorage } from '../dependencies/key-value-storage.ts';
import { parseStoredJson } from '../storage/parse-stored-json.ts';
import type { Mutation } from './mutation.ts';

const KEY_PREFIX = 'outbox/';

const recordSchema = object({
  id: string().required(),
  name: string().required(),
  input: object().required(),
  sequenceNumber: number().required(),
  orderingKeys: array(string().required()).required(),
});

/** Returns every stored mutation, oldest first. A corrupt record stays stored and appears as rejected. */
export async function readMutations(storage: KeyValueStorage): Promise<Mutation[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const mutations = await Promise.all(
    keys.map(async (key) => {
      const record = parseStoredJson(await storage.getItem(key), recordSchema);
      return (record as Mutation | null) ?? createUnreadableRecord(key.slice(KEY_PREFIX.length));
    }),
  );
  return sortMutations(mutations);
}

export function writeMutation(storage: KeyValueStorage, mutation: Mutation): Promise<void> {
  return storage.setItem(KEY_PREFIX + mutation.id, JSON.stringify(mutation));
}

export function deleteMutation(storage: KeyValueStorage, mutationId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + mutationId);
}

function sortMutations(mutations: Mutation[]): Mutation[] {
  return mutations.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

function createUnreadableRecord(id: string): Mutation {
  return {
    id,
    name: 'unreadableRecord',
    input: {},
    orderingKeys: [],
    sequenceNumber: 0,
    rejectionCode: 'unreadable_record',
  };
}
