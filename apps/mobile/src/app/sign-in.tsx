export { SignInLinkScreen as default } from '../features/auth/mail/sign-in-link-screen.tsx';
