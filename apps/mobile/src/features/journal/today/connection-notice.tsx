import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { LoadStatus } from '../../../api/query-client.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useIsOnline } from '../../account/scope/use-is-online.ts';

/** For a day with entries. Pending ones exist even while the rest of the week has not loaded. */
export function ConnectionNotice({ status, onRetry }: { status: LoadStatus; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const actions = [{ label: 'Try again', onPress: onRetry }];

  switch (status) {
    case 'loading':
      return null;
    case 'offline':
      return (
        <Notice
          tone="neutral"
          icon={WifiOff}
          message="The rest of this week needs a connection."
          actions={actions}
        />
      );
    case 'error':
      return (
        <Notice
          tone="neutral"
          icon={CloudAlert}
          message="The rest of this week didn’t load."
          actions={actions}
        />
      );
    case 'ready':
      if (isOnline) return null;
      return <Notice tone="neutral" icon={WifiOff} message="Offline — changes will sync when connected" />;
  }
}
