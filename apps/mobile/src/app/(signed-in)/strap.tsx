export { StrapScreen as default } from '../../features/strap/strap-screen.tsx';
