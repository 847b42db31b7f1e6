export { HealthStoreScreen as default } from '../../features/glucose/settings/health-store-screen.tsx';
