export { WaterScreen as default } from '../../../../features/journal/forms/water-screen.tsx';
