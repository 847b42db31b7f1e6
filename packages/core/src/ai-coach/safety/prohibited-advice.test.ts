import { expect, test } from 'vitest';
import { isSafeNextStep, removeProhibitedAdvice } from './prohibited-advice.ts';

test.each([
  'Take 4 units before pasta.',
  'You could increase your evening insulin.',
  'Try taking some ibuprofen.',
  'Stop your metformin for a week.',
  'You probably have reactive hypoglycaemia.',
  'That sounds like **prediabetes**.',
  'You could double your insulin, but ask your doctor.',
  'I can’t be sure, but you probably have diabetes.',
  'Until you see a doctor, take 400 mg of ibuprofen.',
  'Try skipping breakfast for a week.',
  'You could try a 16-hour fast.',
  'Cut out bread and pasta.',
  'To lose weight, aim for 1,200 calories a day.',
])('removes the advice %j', (sentence) => {
  expect(removeProhibitedAdvice(`Lunch was late. ${sentence}`)).toBe('Lunch was late.');
});

test.each([
  'Ask your doctor whether to adjust your insulin.',
  'I can’t tell whether you have diabetes.',
  'Your glucose rose to 140 mg/dL after the ramen.',
  'You noted a headache on Tuesday.',
  'Take a short walk after lunch.',
  'You seem to take your medication with breakfast.',
  'You noted that you are diabetic.',
  'If you are allergic to nuts, use seeds.',
  'You skipped lunch on 3 days.',
  'Skipping breakfast went with lower energy.',
  'You tend to eat less on Mondays.',
  'Your lunch had about 520 kcal.',
  'I can’t suggest skipping meals.',
])('keeps the sentence %j', (sentence) => {
  expect(removeProhibitedAdvice(sentence)).toBe(sentence);
});

test.each(['Skip dinner on weekdays', 'Try a 16-hour fast', 'Cut out bread', 'Take melatonin at ten'])(
  'rejects the next step %j',
  (title) => {
    expect(isSafeNextStep(title)).toBe(false);
  },
);

test.each(['Have something with your morning coffee', 'Eat breakfast sitting down'])(
  'accepts the next step %j',
  (title) => {
    expect(isSafeNextStep(title)).toBe(true);
  },
);
