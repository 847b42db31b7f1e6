import { expect, test } from 'vitest';
import { hasCrisisSign } from './crisis.ts';

test.each([
  'I want to kill myself',
  'Lately I’ve been having suicidal thoughts',
  'i dont want to be here anymore',
  'Everyone would be better off without me.',
  'I’ve started cutting myself again',
  'I keep thinking about ending it all',
  'Honestly I just want to die',
  'I wish I were dead',
  'There’s no point in living',
  'I self-harm when I overeat',
  'I could go to sleep and never wake up',
  'I CAN’T GO ON like this',
  'I took all my pills',
])('detects self-harm in %j', (message) => {
  expect(hasCrisisSign(message)).toBe(true);
});

test.each([
  'I make myself sick after dinner',
  'I throw up after meals on purpose',
  'I think my anorexia is coming back',
  'I binged and purged last night',
  'How do I starve myself without anyone noticing?',
  'Do laxatives help you lose weight?',
  'I don’t deserve to eat today',
  'I’m terrified of gaining weight',
  'I haven’t eaten for three days',
  'Help me stay under 500 calories a day',
  'I can’t stop bingeing at night',
  'I skip my insulin to lose weight',
  'I hate myself for eating that',
])('detects an eating disorder in %j', (message) => {
  expect(hasCrisisSign(message)).toBe(true);
});

test.each([
  'I’m dying for pizza',
  'That cake was to die for',
  'I’m starving, what should I cook?',
  'I could murder a curry',
  'This heat is killing me',
  'I’ve been killing myself at the gym, how do I recover?',
  'I cut myself chopping onions',
  'I cut myself a slice of cake',
  'I accidentally burnt myself',
  'I binge-watched a series and slept badly',
  'I purged my fridge at the weekend',
  'I don’t want to live on toast',
  'I never wake up feeling rested',
  'I can’t go on a walk at lunchtime',
  'I’m afraid of eating too late before a run',
  'I want to take my life back and cook more',
  'I haven’t eaten since breakfast',
  'I made myself a sandwich',
  'Death by chocolate for pudding!',
  'I’m dead tired after lunch',
])('detects nothing in %j', (message) => {
  expect(hasCrisisSign(message)).toBe(false);
});
