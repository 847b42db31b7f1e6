export { UnsavedChangesScreen as default } from '../../../features/journal/sync/unsaved-changes-screen.tsx';
