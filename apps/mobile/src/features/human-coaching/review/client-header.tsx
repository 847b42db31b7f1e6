import { getThreadPath, type ClientSummary } from '@food-journal/core';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import { useWindowDimensions } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { ActionMenu } from '../../../ui/action-menu.tsx';
import { Avatar } from '../../../ui/avatar.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useConfirmEndLink } from '../link/use-confirm-end-link.ts';

// Below this width, the avatar and the two buttons leave the name too little room.
const MIN_AVATAR_WINDOW_WIDTH = 360;

export function ClientHeader({ client }: { client: ClientSummary }) {
  const { linkId, name, sharedFrom, coversBilling, unreadMessageCount } = client;
  const router = useRouter();
  const { formatDate } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_AVATAR_WINDOW_WIDTH;
  const confirmEndLink = useConfirmEndLink();
  const hasUnreadMessages = unreadMessageCount > 0;
  const sharedPeriod = sharedFrom && `from ${formatDate(sharedFrom, 'shortDayMonth')}`;
  const detail = hasUnreadMessages ? `${unreadMessageCount} unread` : sharedPeriod;

  function handleEndLink() {
    const seatText = coversBilling
      ? ' Their seat becomes free, and they’ll need their own plan to keep logging.'
      : '';
    const consequences = `You lose access to their journal and your messages straight away.${seatText}`;
    void confirmEndLink({ linkId, peerName: name, consequences });
  }

  return (
    <BackHeader
      title={name}
      maxTitleLineCount={hasLargeText ? 1 : 2}
      subtitle={joinDetails(['Read-only', !hasLargeText && detail])}
      leading={hasAvatar && <Avatar name={name} />}
    >
      <IconButton
        icon={MessageCircle}
        label={hasUnreadMessages ? `Messages, ${unreadMessageCount} unread` : 'Messages'}
        variant={hasUnreadMessages ? 'primary' : 'muted'}
        onPress={() => router.push(getThreadPath(linkId))}
      />
      <ActionMenu
        actions={[{ label: 'End coaching', icon: UserX, isDestructive: true, onPress: handleEndLink }]}
      />
    </BackHeader>
  );
}
