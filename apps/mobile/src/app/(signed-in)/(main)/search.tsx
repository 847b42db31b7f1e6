export { SearchScreen as default } from '../../../features/journal/search/search-screen.tsx';
