export { InviteCodeScreen as default } from '../../features/human-coaching/join/invite-code-screen.tsx';
