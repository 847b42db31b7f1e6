export { MainLayout as default } from '../../../navigation/main-layout.tsx';

// A screen that a link or notification opens has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };
