export { GoalsScreen as default } from '../../../features/settings/goals-screen.tsx';
