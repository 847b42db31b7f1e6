import WifiOff from 'lucide-react-native/icons/wifi-off';
import { joinDetails } from '../../../format/text.ts';
import { MessageComposer } from '../../../ui/chat/message-composer.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { useMessageDraft } from '../../account/scope/use-message-draft.ts';
import { useProfile } from '../../account/use-profile.ts';
import { STORAGE_ERROR_MESSAGE } from '../../journal/use-undo-toasts.ts';
import { useSendMessage } from './use-send-message.ts';

interface ThreadFooterProps {
  linkId: string;
  hasEnded: boolean;
}

export function ThreadFooter({ linkId, hasEnded }: ThreadFooterProps) {
  const isCoach = useProfile().role === 'coach';
  const isOnline = useIsOnline();
  const [draft, changeDraft] = useMessageDraft(linkId);
  const hasLargeText = useHasLargeText();
  const sending = useSendMessage();

  if (hasEnded)
    return (
      <Notice tone="neutral" message="This coaching has ended. Your messages stay here for you to read." />
    );
  return (
    <>
      {sending.isError && <FieldError message={STORAGE_ERROR_MESSAGE} />}
      {!isOnline && (
        <Notice icon={WifiOff} tone="neutral" message="Offline — your message will send when connected" />
      )}
      <MessageComposer
        label="Message"
        placeholder="Message"
        value={draft}
        onChangeText={changeDraft}
        isSendDisabled={sending.isPending}
        onSend={(body) => sending.mutate({ linkId, body }, { onSuccess: () => changeDraft('') })}
      />
      {!isCoach && (
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails(['Not for emergencies', !hasLargeText && 'replies can take a while'])}
        </Text>
      )}
    </>
  );
}
