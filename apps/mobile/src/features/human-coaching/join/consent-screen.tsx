import type { InvitePreview, SharingScope } from '@food-journal/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { Button } from '../../../ui/button.tsx';
import type { Option } from '../../../ui/chip-group.tsx';
import { ErrorState } from '../../../ui/error-state.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useTimeZoneSync } from '../../account/use-time-zone-sync.ts';
import { StoreBillingNotice } from '../../billing/store-billing-notice.tsx';
import { CoachHeading } from '../link/coach-heading.tsx';
import { useCreateCoachLink } from '../link/queries.ts';
import { SharingSummary } from '../link/sharing-summary.tsx';
import { useInvitePreviewQuery } from './queries.ts';

const SHARING_SCOPE_OPTIONS: Option<SharingScope>[] = [
  { value: 'from_today', label: 'From today' },
  { value: 'all_history', label: 'All history' },
];

interface ConsentCallbacks {
  onLinked: () => void;
  onDecline: () => void;
}

export function ConsentScreen({ code, ...callbacks }: ConsentCallbacks & { code: string }) {
  const preview = useInvitePreviewQuery(code);
  if (preview.data) return <ConsentForm invite={preview.data} {...callbacks} />;

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Not now" variant="plain" onPress={callbacks.onDecline} />}
    >
      {preview.isError ? (
        <ErrorState
          title="We couldn’t open that invite"
          message={getErrorText(preview.error)}
          onRetry={() => void preview.refetch()}
        />
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton width={72} height={72} borderRadius={radius.full} />
          <Skeleton width="70%" height={52} />
          <Skeleton width="100%" height={200} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

function ConsentForm({ invite, onLinked, onDecline }: ConsentCallbacks & { invite: InvitePreview }) {
  const { code, coachName, coversBilling } = invite;
  const [sharingScope, setSharingScope] = useState<SharingScope>('from_today');
  const createLink = useCreateCoachLink();
  const showToast = useShowToast();
  // The server resolves "From today" in the profile's time zone, which a new account has not sent yet.
  useTimeZoneSync();

  const handleLinked = useEffectEvent(() => {
    showToast({ message: `You’re connected with ${coachName}` });
    onLinked();
  });
  // An effect, because `onLinked` can navigate only after the layout's guards have rendered the new plan.
  useEffect(() => {
    if (createLink.isSuccess) handleLinked();
  }, [createLink.isSuccess]);

  return (
    <Screen contentStyle={styles.content}>
      <CoachHeading
        coachName={coachName}
        title={`Share your journal with ${coachName}?`}
        message={
          coversBilling
            ? 'Your coach pays for your plan and takes the place of the AI coach.'
            : 'You pay for your own plan and keep the AI coach.'
        }
      />
      <SharingSummary />
      <View style={styles.field}>
        <Text variant="labelStrong">How much to share</Text>
        <SegmentedControl
          role="radiogroup"
          label="How much to share"
          options={SHARING_SCOPE_OPTIONS}
          value={sharingScope}
          onChange={setSharingScope}
        />
        <Text variant="caption" color="textSecondary">
          You can stop sharing at any time in Settings.
        </Text>
      </View>
      {coversBilling && <StoreBillingNotice />}
      {/* These scroll with the content, so that agreeing comes after all of it on any screen. */}
      <View style={styles.actions}>
        {createLink.isError && (
          <Notice role="alert" message={getLinkErrorText(createLink.error, coachName)} />
        )}
        <Button
          label="Agree and connect"
          isLoading={createLink.isPending}
          onPress={() => createLink.mutate({ code, sharingScope })}
        />
        <Button
          label="Not now"
          variant="plain"
          size="small"
          isDisabled={createLink.isPending}
          onPress={onDecline}
        />
      </View>
    </Screen>
  );
}

function getLinkErrorText(error: unknown, coachName: string): string {
  return hasErrorCode(error, 'no_seat_available')
    ? `${coachName} has no free seat for you yet. Let them know, then try the same code again.`
    : getErrorText(error);
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  actions: { gap: spacing.sm, marginTop: 'auto' },
  field: { gap: spacing.sm },
});
