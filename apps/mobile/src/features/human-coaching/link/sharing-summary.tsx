import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { ListRow, ListSection } from '../../../ui/list.tsx';

/** States what a linked coach can and cannot read. */
export function SharingSummary() {
  return (
    <ListSection>
      <ListRow
        icon={Eye}
        title="Your coach can see"
        subtitle="Your name, meals and photos, notes, mood, water, movement, sleep, glucose, challenges and patterns. They can’t change anything."
      />
      <ListRow
        icon={Lock}
        tone="sleep"
        title="Only you can see"
        subtitle="Meals and moods you mark private, any AI coach chat and your settings."
      />
    </ListSection>
  );
}
