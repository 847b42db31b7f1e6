export { MyCoachScreen as default } from '../../../features/human-coaching/link/my-coach-screen.tsx';
