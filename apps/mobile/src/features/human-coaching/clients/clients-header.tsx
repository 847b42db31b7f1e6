import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { Header } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';

interface ClientsHeaderProps {
  canSearch: boolean;
  /** `null` while the search field is closed. */
  searchText: string | null;
  onChangeSearchText: (text: string | null) => void;
}

export function ClientsHeader({ canSearch, searchText, onChangeSearchText }: ClientsHeaderProps) {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const isSearching = searchText !== null;
  const inviteAction = { label: 'Invite', icon: UserPlus, onPress: () => router.push('/invites') };

  return (
    <>
      <Header title="Clients">
        {(canSearch || isSearching) && (
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? 'Close search' : 'Search clients'}
            onPress={() => onChangeSearchText(isSearching ? null : '')}
          />
        )}
        {hasLargeText ? (
          <IconButton {...inviteAction} variant="primary" />
        ) : (
          <Button {...inviteAction} size="small" />
        )}
      </Header>
      {isSearching && (
        <TextField
          label="Search by name"
          isLabelHidden
          icon={Search}
          value={searchText}
          onChangeText={onChangeSearchText}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={styles.searchField}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin, marginVertical: spacing.xs },
});
