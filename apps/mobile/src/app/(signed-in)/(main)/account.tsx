export { AccountScreen as default } from '../../../features/account/details/account-screen.tsx';
