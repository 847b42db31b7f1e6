import { useRouter } from 'expo-router';
import { SearchView } from '../../journal/search/search-view.tsx';

/** A result opens its day, because the entry forms need a plan. */
export function ReadOnlySearchScreen() {
  const router = useRouter();
  return (
    <SearchView
      onSelectEntry={({ localDate }) =>
        router.push({ pathname: '/read-only-journal', params: { date: localDate } })
      }
    />
  );
}
