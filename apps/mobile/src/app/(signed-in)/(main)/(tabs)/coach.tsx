export { AiCoachScreen as default } from '../../../../features/ai-coach/ai-coach-screen.tsx';
