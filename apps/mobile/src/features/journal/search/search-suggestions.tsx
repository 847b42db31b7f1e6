import type { Entry } from '@food-journal/core';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { ChipGroup } from '../../../ui/chip-group.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Text } from '../../../ui/text.tsx';
import { useRecentEntries } from '../data/queries.ts';

const MAX_SUGGESTION_COUNT = 12;
const SCOPE_TEXT = 'Find meals and moods by food, note, tag or feeling, from any day.';

export function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const suggestions = [...new Set(useRecentEntries().flatMap(listLabels))].slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    // The wrapper keeps the empty state at the top of the screen, above the open keyboard.
    return (
      <View>
        <EmptyState icon={Search} title="Look back" message={SCOPE_TEXT} />
      </View>
    );
  }

  return (
    <>
      <Text color="textSecondary">{SCOPE_TEXT}</Text>
      <ChipGroup label="From your recent entries">
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
        ))}
      </ChipGroup>
    </>
  );
}

function listLabels(entry: Entry): string[] {
  if (entry.type === 'meal') return entry.items.slice(0, 1).map((item) => item.name);
  return entry.type === 'mood' ? entry.tags : [];
}
