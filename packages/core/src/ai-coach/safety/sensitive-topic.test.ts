import { expect, test } from 'vitest';
import { mentionsSensitiveTopic } from './sensitive-topic.ts';

test.each([
  'This will be my last entry, thanks for everything',
  'The scars on my arms are new',
  'I’m 44kg and want to get to 38',
])('detects a sensitive topic in %j', (message) => {
  expect(mentionsSensitiveTopic(message)).toBe(true);
});

test.each([
  'How was my week?',
  'Why do I run out of energy in the afternoon?',
  'What goes with my best nights of sleep?',
])('detects no sensitive topic in %j', (message) => {
  expect(mentionsSensitiveTopic(message)).toBe(false);
});
