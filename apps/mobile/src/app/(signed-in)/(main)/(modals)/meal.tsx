export { MealScreen as default } from '../../../../features/journal/meal/meal-screen.tsx';
