export { SleepScreen as default } from '../../../../features/journal/forms/sleep-screen.tsx';
