export { CoachTabScreen as default } from '../../../../features/human-coaching/coach-tab-screen.tsx';
