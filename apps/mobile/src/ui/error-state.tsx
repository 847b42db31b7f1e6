import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from './empty-state.tsx';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="neutral"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}

interface OfflineStateProps {
  /** Names what needs the connection. */
  message: string;
  onRetry?: () => void;
}

export function OfflineState({ message, onRetry }: OfflineStateProps) {
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title="You’re offline"
      message={message}
      action={onRetry && { label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}
