export { TodayScreen as default } from '../../../../features/journal/today/today-screen.tsx';
