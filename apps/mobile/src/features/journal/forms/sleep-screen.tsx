import {
  getJournalTime,
  getMinutesBetween,
  isEntryInFuture,
  MAX_SLEEP_MINUTES,
  newEntrySchemas,
  type ZonedInstant,
} from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useTimeSelector } from '../../../dependencies/use-time-selector.ts';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { TouchableCard } from '../../../ui/card.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import type { EntryFields } from '../data/entry-actions.ts';
import { alignBedtime, getDefaultSleepPeriod, getWallClock, type SleepPeriod } from '../entry-time.ts';
import { SLEEP_QUALITY_OPTIONS } from '../labels.ts';
import { EntryFormLoader, type EntryFormProps } from './entry-form-loader.tsx';
import { EntrySheet } from './entry-sheet.tsx';
import { TimeChip } from './time-chip.tsx';
import { TimePicker } from './time-picker.tsx';
import { useEntryEditor } from './use-entry-editor.ts';

const sleepSchema = newEntrySchemas.sleep.omit(['id']);
const RANGE_MESSAGE = `Waking must be after bedtime, by at most ${formatCount(MAX_SLEEP_MINUTES / 60, 'hour')}.`;
const FUTURE_MESSAGE = 'That wake time is still to come. Choose an earlier one.';

export function SleepScreen() {
  return <EntryFormLoader type="sleep" Form={SleepForm} />;
}

function SleepForm({ entry, pastDate }: EntryFormProps<'sleep'>) {
  const { clock } = useDependencies();
  const hasLargeText = useHasLargeText();
  const [initialPeriod] = useState<SleepPeriod>(() =>
    entry
      ? { bedtime: entry, wakeTime: getJournalTime(entry) }
      : getDefaultSleepPeriod(clock.getCurrentTime(), pastDate),
  );
  const initialQualityRating = entry?.qualityRating ?? null;
  const [period, setPeriod] = useState(initialPeriod);
  const [qualityRating, setQualityRating] = useState(initialQualityRating);
  const editor = useEntryEditor(entry, period !== initialPeriod || qualityRating !== initialQualityRating);

  const { bedtime, wakeTime } = period;
  const sleep: EntryFields = {
    type: 'sleep',
    occurredAt: bedtime.occurredAt,
    utcOffsetMinutes: bedtime.utcOffsetMinutes,
    endedAt: wakeTime.occurredAt,
    endUtcOffsetMinutes: wakeTime.utcOffsetMinutes,
    qualityRating,
  };
  const isInFuture = useTimeSelector((currentTime) => isEntryInFuture(sleep, currentTime));
  const isValid = !isInFuture && sleepSchema.isValidSync(sleep);

  function changePeriod(changes: Partial<SleepPeriod>) {
    setPeriod(alignBedtime({ ...period, ...changes }));
  }

  return (
    <EntrySheet
      title="Sleep"
      timeChip={
        <TimeChip
          title="Date of waking"
          mode="date"
          value={wakeTime}
          onChange={(time) => changePeriod({ wakeTime: time })}
        />
      }
      editor={editor}
      canSave={isValid}
      onSave={() => editor.saveEntry(sleep)}
    >
      <View style={[styles.times, hasLargeText && styles.stackedTimes]}>
        <TimeCard
          label="Bedtime"
          icon={Moon}
          value={bedtime}
          onChange={(time) => changePeriod({ bedtime: time })}
        />
        <TimeCard
          label="Woke up"
          icon={Sunrise}
          value={wakeTime}
          onChange={(time) => changePeriod({ wakeTime: time })}
        />
      </View>
      {isValid ? (
        <Text variant="bodyStrong" color="sleep" align="center">
          {`${formatDuration(getMinutesBetween(bedtime.occurredAt, wakeTime.occurredAt))} of sleep`}
        </Text>
      ) : (
        <FieldError message={isInFuture ? FUTURE_MESSAGE : RANGE_MESSAGE} />
      )}
      <View style={styles.quality}>
        <Text variant="labelStrong">How was it?</Text>
        <SegmentedControl
          label="Sleep quality"
          options={SLEEP_QUALITY_OPTIONS}
          value={qualityRating}
          onChange={(rating) => setQualityRating(rating === qualityRating ? null : rating)}
        />
      </View>
    </EntrySheet>
  );
}

interface TimeCardProps {
  label: string;
  icon: LucideIcon;
  value: ZonedInstant;
  onChange: (value: ZonedInstant) => void;
}

function TimeCard({ label, icon, value, onChange }: TimeCardProps) {
  const { formatMinuteOfDay, formatDate } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { localDate, minuteOfDay } = getWallClock(value);
  const timeText = formatMinuteOfDay(minuteOfDay);
  return (
    <>
      <TouchableCard
        tone="sleep"
        aria-label={`${label}: ${timeText}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.timeCard}
      >
        <View style={styles.timeHeading}>
          <Icon icon={icon} size="sm" color="sleep" />
          <Text variant="labelStrong" color="sleep" style={styles.timeLabel}>
            {label}
          </Text>
        </View>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {timeText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDate(localDate, 'shortWeekdayDayMonth')}
        </Text>
      </TouchableCard>
      {isPickerOpen && (
        <TimePicker
          title={label}
          mode="time"
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.sm },
  stackedTimes: { flexDirection: 'column' },
  quality: { gap: spacing.sm },
  timeCard: { flexGrow: 1, minWidth: '45%', gap: spacing.xs },
  timeHeading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  timeLabel: { flexShrink: 1 },
});
