export { InvitesScreen as default } from '../../../features/human-coaching/invites/invites-screen.tsx';
