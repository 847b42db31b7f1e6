import type { ExportFormat } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../format/text.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { ListRow } from '../../../ui/list.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing, type Tone } from '../../../ui/theme.ts';
import { useQueuedMutations } from '../scope/account-provider.tsx';
import { useIsOnline } from '../scope/use-is-online.ts';
import { useExport } from './queries.ts';

const EXPORT_OPTIONS: {
  format: ExportFormat;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
}[] = [
  {
    format: 'zip',
    icon: Images,
    tone: 'accent',
    title: 'Journal and photos',
    subtitle: 'All of your records and every meal photo. It can be large, so Wi-Fi is best.',
  },
  {
    format: 'json',
    icon: FileText,
    tone: 'water',
    title: 'Journal only',
    subtitle: 'Entries, glucose, challenges, conversations and settings in one file.',
  },
];

export function ExportScreen() {
  const isOnline = useIsOnline();
  const queuedCount = useQueuedMutations().length;
  const { mutate: startExport, isPending, isError, variables: requestedFormat } = useExport();

  return (
    <Screen header={<BackHeader title="Export my journal" />}>
      <Text color="textSecondary">
        Your journal is yours. Take a copy whenever you like, with or without a plan.
      </Text>
      {!isOnline && (
        <Notice icon={WifiOff} tone="neutral" message="You’re offline. Exporting needs a connection." />
      )}
      {isOnline && queuedCount > 0 && (
        <Notice
          tone="neutral"
          message={`${formatCount(queuedCount, 'change')} still waiting to sync won’t be included yet.`}
        />
      )}
      {isError && (
        <Notice
          role="alert"
          message="The export didn’t finish. Check your connection and free space, then try again."
        />
      )}
      {EXPORT_OPTIONS.map(({ format, ...row }) => {
        const isPreparing = isPending && format === requestedFormat;
        return (
          <Card key={format} style={styles.option}>
            <ListRow {...row} />
            <Button
              label={isPreparing ? 'Preparing…' : `Export ${format.toUpperCase()}`}
              variant="secondary"
              isDisabled={!isOnline || isPending}
              isLoading={isPreparing}
              onPress={() => startExport(format)}
            />
          </Card>
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.xs, paddingTop: spacing.xs },
});
