export { StartChallengeScreen as default } from '../../../../features/challenges/start-challenge-screen.tsx';
