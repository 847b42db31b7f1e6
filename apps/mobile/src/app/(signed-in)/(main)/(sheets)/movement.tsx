export { MovementScreen as default } from '../../../../features/journal/forms/movement-screen.tsx';
