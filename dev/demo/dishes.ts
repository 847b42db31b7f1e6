import type { MealItem, Nutrition } from '@food-journal/core';

export interface DemoDish {
  /** The name of a file in photos/, without its extension. */
  photoName: string;
  items: MealItem[];
  nutrition: Nutrition;
}

export type DishList = readonly [DemoDish, ...DemoDish[]];

export const BREAKFASTS: DishList = [
  {
    photoName: 'porridge-blueberries',
    items: [
      { name: 'Porridge', portion: '1 bowl' },
      { name: 'Blueberries', portion: '1 handful' },
    ],
    nutrition: { kcal: 340, proteinGrams: 11, carbsGrams: 56, fatGrams: 8 },
  },
  {
    photoName: 'avocado-toast-egg',
    items: [
      { name: 'Avocado toast', portion: '1 slice' },
      { name: 'Egg', portion: '1' },
    ],
    nutrition: { kcal: 390, proteinGrams: 15, carbsGrams: 30, fatGrams: 23 },
  },
  {
    photoName: 'yogurt-fruit-bowl',
    items: [
      { name: 'Yogurt', portion: '1 bowl' },
      { name: 'Fresh fruit', portion: '1 cup' },
    ],
    nutrition: { kcal: 310, proteinGrams: 17, carbsGrams: 42, fatGrams: 8 },
  },
  {
    photoName: 'berry-pancakes',
    items: [
      { name: 'Pancakes', portion: '3' },
      { name: 'Berries', portion: '1 handful' },
      { name: 'Maple syrup', portion: '1 tbsp' },
    ],
    nutrition: { kcal: 540, proteinGrams: 12, carbsGrams: 88, fatGrams: 15 },
  },
];

export const LUNCHES: DishList = [
  {
    photoName: 'avocado-chickpea-bowl',
    items: [
      { name: 'Avocado', portion: '1/2' },
      { name: 'Chickpeas', portion: '1 cup' },
      { name: 'Sweet potato', portion: '1/2 cup' },
    ],
    nutrition: { kcal: 560, proteinGrams: 18, carbsGrams: 66, fatGrams: 24 },
  },
  {
    photoName: 'tomato-soup',
    items: [
      { name: 'Tomato soup', portion: '1 bowl' },
      { name: 'Croutons', portion: '1 handful' },
    ],
    nutrition: { kcal: 320, proteinGrams: 8, carbsGrams: 42, fatGrams: 13 },
  },
  {
    photoName: 'strawberry-spinach-salad',
    items: [
      { name: 'Spinach salad', portion: '1 plate' },
      { name: 'Strawberries', portion: '6' },
    ],
    nutrition: { kcal: 350, proteinGrams: 11, carbsGrams: 24, fatGrams: 23 },
  },
  {
    photoName: 'shrimp-ramen',
    items: [{ name: 'Prawn ramen', portion: '1 bowl' }],
    nutrition: { kcal: 590, proteinGrams: 32, carbsGrams: 72, fatGrams: 18 },
  },
];

export const SNACKS: DishList = [
  {
    photoName: 'latte',
    items: [{ name: 'Latte', portion: '1 cup' }],
    nutrition: { kcal: 140, proteinGrams: 8, carbsGrams: 12, fatGrams: 7 },
  },
  {
    photoName: 'almonds-apple',
    items: [
      { name: 'Apple', portion: '1' },
      { name: 'Almonds', portion: '1 handful' },
    ],
    nutrition: { kcal: 260, proteinGrams: 6, carbsGrams: 30, fatGrams: 14 },
  },
];

export const DINNERS: DishList = [
  {
    photoName: 'salmon-broccoli-quinoa',
    items: [
      { name: 'Herbed salmon', portion: '1 fillet' },
      { name: 'Quinoa', portion: '1 cup' },
      { name: 'Broccoli', portion: '6 florets' },
    ],
    nutrition: { kcal: 520, proteinGrams: 38, carbsGrams: 44, fatGrams: 21 },
  },
  {
    photoName: 'chickpea-curry-rice',
    items: [
      { name: 'Chickpea curry', portion: '1 bowl' },
      { name: 'Rice', portion: '1 cup' },
    ],
    nutrition: { kcal: 640, proteinGrams: 19, carbsGrams: 98, fatGrams: 18 },
  },
  {
    photoName: 'spaghetti-tomato',
    items: [
      { name: 'Spaghetti', portion: '1 plate' },
      { name: 'Tomato sauce', portion: '1/2 cup' },
    ],
    nutrition: { kcal: 580, proteinGrams: 18, carbsGrams: 96, fatGrams: 13 },
  },
  {
    photoName: 'cheese-pizza',
    items: [{ name: 'Cheese pizza', portion: '3 slices' }],
    nutrition: { kcal: 780, proteinGrams: 32, carbsGrams: 92, fatGrams: 31 },
  },
];

export const DISHES = [...BREAKFASTS, ...LUNCHES, ...SNACKS, ...DINNERS];
