export { DeleteAccountScreen as default } from '../../features/account/data/delete-account-screen.tsx';
