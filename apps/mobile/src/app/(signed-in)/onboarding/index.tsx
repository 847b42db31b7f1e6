export { OnboardingRedirect as default } from '../../../features/onboarding/onboarding-step.tsx';
