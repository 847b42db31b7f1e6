import BookOpen from 'lucide-react-native/icons/book-open';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { ListRow, ListSection } from '../../ui/list.tsx';
import { useProfile } from '../account/use-profile.ts';

/** The disclosure that precedes connecting an integration. `importText` says what it imports. */
export function DataUseSection({ importText }: { importText: string }) {
  const { role } = useProfile();
  return (
    <ListSection title="What happens to this data" footer="You can disconnect and remove it at any time.">
      <ListRow icon={BookOpen} title="Stored in your journal" subtitle={importText} />
      {role !== 'coach' && (
        <ListRow
          icon={Users}
          title="Shown to your coach"
          subtitle={role === 'client' ? 'While you’re linked' : 'If you link a health coach'}
        />
      )}
      {role !== 'coach' && (
        <ListRow
          icon={Sparkles}
          title="Used by the AI coach"
          subtitle={role === 'client' ? 'Only later, on your own plan' : 'While Smart Features are on'}
        />
      )}
    </ListSection>
  );
}
