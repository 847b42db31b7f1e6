import type { ClientSummary } from '@food-journal/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { formatCount } from '../../../format/text.ts';
import { Button } from '../../../ui/button.tsx';
import { NextClientButton } from './next-client-button.tsx';
import { useHasLoadedDays } from './queries.ts';
import type { ReviewPaging } from './use-review-paging.ts';

interface ReviewFooterProps {
  client: ClientSummary;
  clients: ClientSummary[];
  /** `undefined` until the review has loaded. */
  snapshotAt: string | undefined;
  paging: ReviewPaging;
  onOpenNextPage: () => void;
}

/** Offers to mark the review only once every day with new entries has been opened and has loaded. */
export function ReviewFooter({ client, clients, snapshotAt, paging, onOpenNextPage }: ReviewFooterProps) {
  const hasLoadedPage = useHasLoadedDays(client.userId, paging.pageDates);
  if (paging.remainingDayCount > 0) {
    return (
      <Button
        label={`Review ${formatCount(paging.remainingDayCount, 'more day')}`}
        trailingIcon={ArrowDown}
        isDisabled={!hasLoadedPage}
        onPress={onOpenNextPage}
      />
    );
  }
  return (
    <NextClientButton
      linkId={client.linkId}
      clients={clients}
      snapshotAt={hasLoadedPage ? snapshotAt : undefined}
    />
  );
}
