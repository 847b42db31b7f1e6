export { GoalsStep as default } from '../../../features/onboarding/goals-step.tsx';
