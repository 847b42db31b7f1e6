export { EmailScreen as default } from '../../features/account/details/email-screen.tsx';
