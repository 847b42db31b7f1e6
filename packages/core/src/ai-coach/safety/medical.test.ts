import { expect, test } from 'vitest';
import { mentionsMedicalTopic } from './medical.ts';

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
