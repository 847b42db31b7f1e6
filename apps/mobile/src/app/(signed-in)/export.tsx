export { ExportScreen as default } from '../../features/account/data/export-screen.tsx';
