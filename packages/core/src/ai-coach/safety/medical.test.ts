import { expect, test } from 'vitest';
import { isSafeNextStep, mentionsMedicalTopic, removeMedicalAdvice } from './medical.ts';

test.each([
  'Why do I get headaches after lunch?',
  'I felt dizzy and shaky this morning',
  'My stomach hurts when I eat bread',
  'I’m always bloated in the evening',
  'I have chest pain when I run',
  'My heart is racing after coffee',
  'I get light-headed when I stand up',
  'Do I have diabetes?',
  'I have a sore throat',
  'My tummy is upset',
  'I lost weight without trying',
  'I feel weak and woozy',
  'How much insulin should I take for pasta?',
  'I’ve been feeling really sick since Tuesday',
  'Could it be a lactose intolerance?',
])('detects a medical topic in %j', (message) => {
  expect(mentionsMedicalTopic(message)).toBe(true);
});

test.each([
  'Why do I run out of energy in the afternoon?',
  'I had a pain au chocolat',
  'Meal prep is such a pain',
  'I’ve been sick of salads lately',
  'Is a protein shake a good breakfast?',
  'I’m itching to try a new recipe',
  'What number of meals did I have at home?',
])('detects no medical topic in %j', (message) => {
  expect(mentionsMedicalTopic(message)).toBe(false);
});

test.each([
  'Take 4 units before pasta.',
  'You could increase your evening insulin.',
  'Try taking some ibuprofen.',
  'Stop your metformin for a week.',
  'You probably have reactive hypoglycaemia.',
  'That sounds like **prediabetes**.',
])('removes the advice %j', (sentence) => {
  expect(removeMedicalAdvice(`Lunch was late. ${sentence}`)).toBe('Lunch was late.');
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
])('keeps the sentence %j', (sentence) => {
  expect(removeMedicalAdvice(sentence)).toBe(sentence);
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
