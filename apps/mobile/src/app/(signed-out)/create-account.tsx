export { CreateAccountScreen as default } from '../../features/auth/welcome/create-account-screen.tsx';
