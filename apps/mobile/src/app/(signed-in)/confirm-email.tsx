export { ConfirmEmailScreen as default } from '../../features/account/details/confirm-email-screen.tsx';
