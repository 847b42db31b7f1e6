import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ListSection, SwitchRow } from '../../../ui/list.tsx';
import { useActiveCoachLink } from '../link/queries.ts';

interface SharingSwitchProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

/** Shown to a user with a coach, and on an entry that is private from an earlier link. */
export function SharingSwitch({ isPrivate, onChange }: SharingSwitchProps) {
  const link = useActiveCoachLink();
  const [wasPrivate] = useState(isPrivate);
  if (link === undefined && !wasPrivate) return null;

  return (
    <ListSection>
      <SwitchRow
        icon={isPrivate ? Lock : Eye}
        title={link ? 'Share with your coach' : 'Share with a future coach'}
        subtitle={isPrivate ? 'Private: only you can see it' : link && `${link.coachName} can see it`}
        isOn={!isPrivate}
        onChange={(isOn) => onChange(!isOn)}
      />
    </ListSection>
  );
}
