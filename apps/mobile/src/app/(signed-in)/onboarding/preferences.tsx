export { PreferencesStep as default } from '../../../features/onboarding/preferences-step.tsx';
