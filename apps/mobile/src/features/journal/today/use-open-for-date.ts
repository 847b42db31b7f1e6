import type { LocalDate } from '@food-journal/core';
import { useRouter } from 'expo-router';

/** Returns a function that opens a form or Quick Add, for `pastDate` if there is one. */
export function useOpenForDate(pastDate: LocalDate | undefined): (pathname: `/${string}`) => void {
  const router = useRouter();
  return (pathname) => router.push({ pathname, params: pastDate ? { date: pastDate } : {} });
}
