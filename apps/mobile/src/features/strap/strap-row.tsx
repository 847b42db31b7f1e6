import type { StrapIntegration } from '@food-journal/core';
import { useRouter } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import { Button } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list.tsx';
import { useStrapIntegration } from './queries.ts';
import { STRAP_NAME, useStrapText } from './use-strap-text.ts';

const ROW_CONTENT = { icon: Watch, tone: 'sleep', title: `${STRAP_NAME} strap` } as const;

export function StrapRow() {
  const router = useRouter();
  const { data: integration } = useStrapIntegration();

  function handleOpen() {
    router.push('/strap');
  }

  if (integration === undefined)
    return <ListRow {...ROW_CONTENT} subtitle="For sleep and workouts" onPress={handleOpen} />;
  return <StatusRow integration={integration} onOpen={handleOpen} />;
}

function StatusRow({ integration, onOpen }: { integration: StrapIntegration; onOpen: () => void }) {
  const { statusText } = useStrapText(integration);

  if (integration.status === 'error') {
    const reconnectButton = <Button label="Reconnect" variant="secondary" size="small" onPress={onOpen} />;
    return <ListRow {...ROW_CONTENT} subtitle={statusText} trailing={reconnectButton} />;
  }
  return (
    <ListRow
      {...ROW_CONTENT}
      subtitle={integration.status === 'off' ? 'Off · for sleep and workouts' : statusText}
      onPress={onOpen}
    />
  );
}
