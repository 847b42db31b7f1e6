export { CheckEmailScreen as default } from '../../features/auth/mail/check-email-screen.tsx';
