import type { Entry } from '@food-journal/core';
import { useRouter } from 'expo-router';

/** Returns a function that opens the form of one of the user's own entries. */
export function useOpenEntry(): (entry: Pick<Entry, 'id' | 'type'>) => void {
  const router = useRouter();
  return function openEntry({ id, type }) {
    router.push({ pathname: `/${type}`, params: { id } });
  };
}
