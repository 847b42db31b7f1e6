import { GLUCOSE_UNIT_LABELS, GLUCOSE_UNITS } from '@food-journal/core';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import { StyleSheet, View } from 'react-native';
import { ListRow, ListSection } from '../../ui/list.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useProfile } from '../account/use-profile.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { useGlucoseUnit } from '../glucose/use-glucose-unit.ts';

const VOLUME_OPTIONS = [
  { value: 'ml', label: 'ml' },
  { value: 'fl_oz', label: 'fl oz' },
] as const;
const GLUCOSE_OPTIONS = GLUCOSE_UNITS.map((value) => ({ value, label: GLUCOSE_UNIT_LABELS[value] }));

export function UnitsSection() {
  const { volumeUnit } = useProfile();
  const glucoseUnit = useGlucoseUnit();
  const saveProfile = useSaveProfile();
  const controlStyle = useHasLargeText() ? styles.stackedControl : styles.inlineControl;

  return (
    <ListSection title="Units">
      <ListRow
        icon={Droplet}
        tone="water"
        title="Water"
        trailing={
          <View style={controlStyle}>
            <SegmentedControl
              label="Water unit"
              options={VOLUME_OPTIONS}
              value={volumeUnit}
              onChange={(unit) => saveProfile({ volumeUnit: unit })}
            />
          </View>
        }
      />
      <ListRow
        icon={Activity}
        tone="glucose"
        title="Glucose"
        trailing={
          <View style={controlStyle}>
            <SegmentedControl
              label="Glucose unit"
              options={GLUCOSE_OPTIONS}
              value={glucoseUnit}
              onChange={(unit) => saveProfile({ glucoseUnit: unit })}
            />
          </View>
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  inlineControl: { width: '62%' },
  stackedControl: { alignSelf: 'stretch' },
});
