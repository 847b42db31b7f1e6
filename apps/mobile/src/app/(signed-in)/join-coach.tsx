export { JoinCoachScreen as default } from '../../features/human-coaching/join/join-coach-screen.tsx';
