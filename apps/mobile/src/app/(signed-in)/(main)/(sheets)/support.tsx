export { SupportSheet as default } from '../../../../features/ai-coach/support/support-sheet.tsx';
