import { useRouter } from 'expo-router';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { Notice } from '../../../ui/notice.tsx';

/** Smaller than `SupportCard`, because the message that it follows is often an ordinary one. */
export function SupportOffer() {
  const router = useRouter();
  return (
    <Notice
      icon={HeartHandshake}
      message="If things feel hard right now, you don’t have to wait for a reply."
      actions={[{ label: 'Talk to someone', onPress: () => router.push('/support') }]}
    />
  );
}
