import { useRouter } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../ui/list.tsx';
import { useEntitlement } from './queries.ts';
import { usePlanSummary } from './use-plan-summary.ts';

export function PlanRow() {
  const router = useRouter();
  const { seats } = useEntitlement();
  const summary = usePlanSummary();
  return seats === null ? (
    <ListRow icon={Gem} title="Your plan" subtitle={summary} onPress={() => router.push('/plan')} />
  ) : (
    <ListRow icon={Users} title="Client seats" subtitle={summary} onPress={() => router.push('/seats')} />
  );
}
