export { PatternDaysScreen as default } from '../../../features/insights/patterns/pattern-days-screen.tsx';
