export { SignedInLayout as default } from '../../navigation/signed-in-layout.tsx';

export const unstable_settings = { anchor: '(main)' };
