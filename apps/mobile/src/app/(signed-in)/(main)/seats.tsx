export { SeatsScreen as default } from '../../../features/billing/seats/seats-screen.tsx';
