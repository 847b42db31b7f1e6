export { ReportReplySheet as default } from '../../../../features/ai-coach/reply/report-reply-sheet.tsx';
