import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { ListRow } from '../../../ui/list.tsx';
import { useCoachLinksQuery } from './queries.ts';

/** The Settings row that leads to joining a coach, or to the current and earlier coaches. */
export function CoachLinkRow() {
  const router = useRouter();
  const latestLink = useCoachLinksQuery().data?.[0];
  const isLinked = latestLink?.status === 'active';
  return (
    <ListRow
      icon={isLinked ? UserRound : UserPlus}
      tone="water"
      title={isLinked ? 'Your coach' : 'Connect a coach'}
      subtitle={isLinked ? latestLink.coachName : undefined}
      onPress={() => router.push(latestLink ? '/my-coach' : '/join-coach')}
    />
  );
}
