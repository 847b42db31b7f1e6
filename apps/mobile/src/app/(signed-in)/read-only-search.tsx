export { ReadOnlySearchScreen as default } from '../../features/billing/paywall/read-only-search-screen.tsx';
