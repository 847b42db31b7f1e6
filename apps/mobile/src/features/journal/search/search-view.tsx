import { MAX_SEARCH_TEXT_LENGTH, type Entry } from '@food-journal/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { SearchResults } from './search-results.tsx';
import { SearchSuggestions } from './search-suggestions.tsx';
import { useDebouncedValue } from './use-debounced-value.ts';

const TYPING_DELAY_MS = 200;

export function SearchView({ onSelectEntry }: { onSelectEntry: (entry: Entry) => void }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), TYPING_DELAY_MS);

  const header = (
    <BackHeader>
      <TextField
        label="Search your journal"
        isLabelHidden
        icon={Search}
        role="searchbox"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text === '' ? undefined : (
            <IconButton icon={X} label="Clear" variant="plain" onPress={() => setText('')} />
          )
        }
        style={styles.field}
      />
    </BackHeader>
  );

  return (
    <Screen header={header} isScrollable={searchText === ''}>
      {searchText === '' ? (
        <SearchSuggestions onSelect={setText} />
      ) : (
        <SearchResults text={searchText} onSelectEntry={onSelectEntry} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
