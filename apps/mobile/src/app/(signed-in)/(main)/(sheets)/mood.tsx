export { MoodScreen as default } from '../../../../features/journal/forms/mood-screen.tsx';
