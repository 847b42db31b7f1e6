import { useOpenEntry } from '../use-open-entry.ts';
import { SearchView } from './search-view.tsx';

export function SearchScreen() {
  return <SearchView onSelectEntry={useOpenEntry()} />;
}
