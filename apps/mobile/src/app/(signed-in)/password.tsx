export { PasswordScreen as default } from '../../features/account/details/password-screen.tsx';
