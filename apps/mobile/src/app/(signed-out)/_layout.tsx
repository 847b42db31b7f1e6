export { AppStack as default } from '../../navigation/app-stack.tsx';

export const unstable_settings = { anchor: 'welcome' };
