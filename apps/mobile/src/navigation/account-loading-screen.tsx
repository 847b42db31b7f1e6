import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorText } from '../api/error-text.ts';
import { getLoadStatus } from '../api/query-client.ts';
import { useSession } from '../features/auth/session-provider.tsx';
import { Button } from '../ui/button.tsx';
import { ErrorState, OfflineState } from '../ui/error-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { useColors } from '../ui/theme.ts';

/** Shown until `queries`, on which the guards depend, have data. Once it is cached, a launch skips this. */
export function AccountLoadingScreen({ queries }: { queries: UseQueryResult[] }) {
  const colors = useColors();
  const { endSession } = useSession();
  const failedQuery = queries.find((query) => getLoadStatus(query) !== 'loading');

  function handleRetry() {
    for (const query of queries) void query.refetch();
  }

  if (failedQuery === undefined) {
    return (
      <Screen contentStyle={styles.centered}>
        <ActivityIndicator aria-label="Opening your journal" size="large" color={colors.accent} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <Button label="Sign out" variant="plain" onPress={() => void endSession({ hasExpired: false })} />
      }
    >
      {getLoadStatus(failedQuery) === 'offline' ? (
        <OfflineState
          message="Opening your journal on this phone needs a connection the first time."
          onRetry={handleRetry}
        />
      ) : (
        <ErrorState
          title="Your journal didn’t open"
          message={getErrorText(failedQuery.error)}
          onRetry={handleRetry}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
