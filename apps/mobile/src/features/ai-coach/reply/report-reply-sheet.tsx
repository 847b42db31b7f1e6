import { REPORT_REASONS, type ReportReason } from '@food-journal/core';
import { useLocalSearchParams } from 'expo-router';
import { getErrorText } from '../../../api/error-text.ts';
import { ListRow, ListSection } from '../../../ui/list.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { useReportReply } from '../data/queries.ts';

const REASON_LABELS: Record<ReportReason, string> = {
  inaccurate: 'It doesn’t match my journal',
  harmful: 'It’s unsafe or harmful',
  judgemental: 'It felt judgemental',
  other: 'Something else',
};

export function ReportReplySheet() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const reportReply = useReportReply(id);
  const showToast = useShowToast();
  const goBack = useGoBack();

  function handleReported() {
    goBack();
    showToast({ message: 'Thank you. The reply has been reported.' });
  }

  return (
    <Sheet title="What’s wrong with this reply?">
      {reportReply.isError && (
        <Notice role="alert" tone="neutral" message={getErrorText(reportReply.error)} />
      )}
      <ListSection footer="Our team may read this reply and your question.">
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={REASON_LABELS[reason]}
            trailing={null}
            isDisabled={reportReply.isPending}
            onPress={() => reportReply.mutate(reason, { onSuccess: handleReported })}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
