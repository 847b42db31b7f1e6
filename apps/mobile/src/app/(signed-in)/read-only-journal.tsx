export { ReadOnlyJournalScreen as default } from '../../features/billing/paywall/read-only-journal-screen.tsx';
