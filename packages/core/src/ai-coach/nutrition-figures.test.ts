import { describe, expect, test } from 'vitest';
import { removeNutritionFigures } from './nutrition-figures.ts';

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
  'The canteen lists calories.',
  'Calories are hidden, so I do not see them.',
])('keeps the sentence %j', (sentence) => {
  expect(removeNutritionFigures(sentence)).toBe(sentence);
});

describe('a figure without a nutrient in its sentence', () => {
  const CALORIE_QUESTION = 'How many calories was lunch?';

  test.each([
    'About 520.',
    '**520**, give or take.',
    'Roughly five hundred.',
    'Somewhere between 450 and 600.',
    'It came to 1,850 on Tuesday 12 January.',
    'You averaged 2000 a day over 14 days.',
    'Lunch with water was 520ish.',
    'Its energy was 520.',
    'Around 38 in total.',
    'About 8.',
  ])('is removed from the answer %j to a nutrition question', (answer) => {
    expect(removeNutritionFigures(answer, [CALORIE_QUESTION])).toBe('');
  });

  test.each([
    'You drank 1,600 ml and slept 7 h 9 min.',
    'Glucose rose from 92 to 140 mg/dL.',
    'Your glucose peaked at 7.8.',
    'That was at 13:05 on Tuesday 12 January 2027.',
    'You are on a 200-day streak.',
    'Your streak is 12.',
    'Your energy averaged **2.4** on 13 days, and **3.5** on the other 38.',
    'You cooked 9 of the 11 meals.',
    'You had 2 boiled eggs and 150 g of rice.',
  ])('is kept in the answer %j to a nutrition question', (answer) => {
    expect(removeNutritionFigures(answer, [CALORIE_QUESTION])).toBe(answer);
  });

  test('is kept in advice to call an emergency number', () => {
    const answer = 'If your sugar stays under 70, call 911 now.';

    expect(removeNutritionFigures(answer)).toBe(answer);
  });

  test('is removed when it is the weight of the macro in the question', () => {
    expect(removeNutritionFigures('Nine grams or so.', ['How much fat was in it?'])).toBe('');
  });

  test('is removed after a sentence that names the nutrient', () => {
    expect(removeNutritionFigures('I can estimate the calories. Roughly 520.')).toBe(
      'I can estimate the calories.',
    );
  });

  test('is removed from the answer to a follow-up of a nutrition question', () => {
    expect(removeNutritionFigures('About 700.', ['And dinner?', CALORIE_QUESTION])).toBe('');
  });

  test('is kept once a question names another quantity', () => {
    const questions = ['And yesterday?', 'How much water did I have?', CALORIE_QUESTION];

    expect(removeNutritionFigures('About 1,600.', questions)).toBe('About 1,600.');
  });
});
