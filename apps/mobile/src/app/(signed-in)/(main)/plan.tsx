export { PlanScreen as default } from '../../../features/billing/plan-screen.tsx';
