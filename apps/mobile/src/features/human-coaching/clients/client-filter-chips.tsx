import {
  CLIENT_FILTERS,
  matchesClientFilter,
  type ClientFilter,
  type ClientSummary,
  type LocalDate,
} from '@food-journal/core';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chip.tsx';
import { spacing } from '../../../ui/theme.ts';

const FILTER_LABELS: Record<ClientFilter, string> = {
  all: 'All',
  unread: 'Unread',
  new_entries: 'New entries',
  inactive: 'Inactive',
};

interface ClientFilterChipsProps {
  clients: ClientSummary[];
  currentDate: LocalDate;
  value: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

export function ClientFilterChips({ clients, currentDate, value, onChange }: ClientFilterChipsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter clients"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {CLIENT_FILTERS.map((filter) => {
        const clientCount = clients.filter((client) =>
          matchesClientFilter(client, filter, currentDate),
        ).length;
        return (
          <Chip
            key={filter}
            role="radio"
            label={`${FILTER_LABELS[filter]} ${clientCount}`}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.xs },
});
