export { QuickAddScreen as default } from '../../../../features/journal/quick-add/quick-add-screen.tsx';
