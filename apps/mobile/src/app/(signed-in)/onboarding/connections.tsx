export { ConnectionsStep as default } from '../../../features/onboarding/connections-step.tsx';
