import { expect, test } from 'vitest';
import { HIDDEN_NUTRITION_REPLY, hideReplyNutrition, removeNutritionFigures } from './hidden-nutrition.ts';
import type { AiCoachReply } from './message.ts';

const REPLY: AiCoachReply = {
  id: 'reply',
  kind: 'answer',
  body: 'You enjoyed lunch.',
  notice: null,
  citedEntries: [],
  nextStep: null,
  isReported: false,
  createdAt: '2027-01-14T12:30:00.000Z',
};

test.each([
  'It was about 520 kcal.',
  'It was about **520** kcal.',
  'That is 520kcal.',
  'A 520-calorie bowl is filling.',
  'Calories came to approx. 1,850 that day.',
  'It had roughly five hundred calories.',
  'That is 2,176 kJ.',
  'It had 38 g of protein.',
  'Protein was around 38.5g.',
  'It had nine grams of fat.',
  'Carbs made up 45% of it.',
  'Protein: 38, carbs: 41.',
  'Protein came to about 38.',
  'That is 38g P / 40g C / 12g F.',
  'Calories:\n520.',
  'Protein averaged 62 a day.',
  'Tenía unas 520 calorías.',
  'Es hatte etwa 520 Kalorien.',
  'Il contenait 38 g de protéines.',
])('removes the sentence %j', (sentence) => {
  expect(removeNutritionFigures(`You enjoyed lunch. ${sentence} You felt calm.`)).toBe(
    'You enjoyed lunch. You felt calm.',
  );
});

test('removes a quantity that follows the sentence naming its macro', () => {
  expect(removeNutritionFigures('It had plenty of protein. About 38 g.')).toBe('It had plenty of protein.');
});

test('removes an emptied paragraph', () => {
  expect(removeNutritionFigures('First.\n\nAbout 520 kcal.\n\nLast.')).toBe('First.\n\nLast.');
});

test.each([
  'Your energy averaged **2.4** on 13 days.',
  'You drank 1,600 ml and slept 7 h 9 min.',
  'Glucose rose from 92 to 140 mg/dL.',
  'On 5 days your breakfast had some protein, like eggs.',
  'You had 150 g of rice.',
  'Your blood sugar was 140 mg/dL.',
  'You had 2 calzones with 16 fl oz of water and a protein shake.',
  'Calories are hidden, so I do not see them.',
])('keeps the sentence %j', (sentence) => {
  expect(removeNutritionFigures(sentence)).toBe(sentence);
});

test('explains a reply that consists only of nutrition figures', () => {
  expect(hideReplyNutrition({ ...REPLY, body: 'About 520 kcal.' }).body).toBe(HIDDEN_NUTRITION_REPLY);
});

test('drops a next step with a nutrition figure', () => {
  expect(hideReplyNutrition({ ...REPLY, nextStep: 'Have 20 g of protein at breakfast' }).nextStep).toBeNull();
});
