export { NameScreen as default } from '../../../../features/account/details/name-screen.tsx';
