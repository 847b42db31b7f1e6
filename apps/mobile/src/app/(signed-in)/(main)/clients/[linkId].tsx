export { ClientJournalScreen as default } from '../../../../features/human-coaching/review/client-journal-screen.tsx';
