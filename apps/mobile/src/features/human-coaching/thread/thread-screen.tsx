import { useLocalSearchParams, useRouter } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Avatar } from '../../../ui/avatar.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { PhotoCachePolicyContext } from '../../journal/meal-photo.tsx';
import { useThread } from './queries.ts';
import { ThreadView } from './thread-view.tsx';

export function ThreadScreen({ canOpenEntries = true }: { canOpenEntries?: boolean }) {
  const { linkId } = useLocalSearchParams<{ linkId: string }>();
  // A notification can replace the parameter of the open screen; the key then resets the draft.
  return <LinkThread key={linkId} linkId={linkId} canOpenEntries={canOpenEntries} />;
}

/** The thread as `MyCoachScreen` opens it, which needs no plan. */
export function MyCoachThreadScreen() {
  return <ThreadScreen canOpenEntries={false} />;
}

function LinkThread({ linkId, canOpenEntries }: { linkId: string; canOpenEntries: boolean }) {
  const router = useRouter();
  const thread = useThread(linkId);
  const isCoach = useProfile().role === 'coach';
  const peerName = thread.peer?.name;

  const header = (
    <BackHeader title={peerName ?? 'Messages'} leading={peerName !== undefined && <Avatar name={peerName} />}>
      {isCoach && !thread.isUnavailable && (
        <IconButton
          icon={NotebookText}
          label="Open journal"
          onPress={() => router.dismissTo(`/clients/${linkId}`)}
        />
      )}
    </BackHeader>
  );
  return (
    <PhotoCachePolicyContext value={isCoach ? 'memory' : 'disk'}>
      <ThreadView thread={thread} header={header} canOpenEntries={canOpenEntries} />
    </PhotoCachePolicyContext>
  );
}
