import { setTimeout } from 'node:timers/promises';
import type {
  CoachContext,
  CoachModel,
  ModelReply,
} from '@food-journal/server/features/ai-coach/coach-model.ts';

const CITATION_COUNT = 3;
const EMPTY_JOURNAL_TEXT =
  'There isn’t enough in your journal to say yet. A few more days of meals and moods will help.';

interface ReplyTemplate {
  /** Selects the reply by the question. */
  topicPattern: RegExp;
  /** Selects the context lines to cite; its first group is the entry reference. */
  entryPattern: RegExp;
  /** The label, in the context, of the figure to quote. */
  metric: 'energy' | 'mood' | 'sleep';
  observation: string;
  nextStep: string;
}

const MEAL_LINE_PATTERN = /\[(e\d+)\] \S+ meal /g;

const ENERGY_REPLY: ReplyTemplate = {
  topicPattern: /energy|tired|afternoon/i,
  entryPattern: MEAL_LINE_PATTERN,
  metric: 'energy',
  observation: 'How the day starts may matter too. These recent meals are worth a second look.',
  nextStep: 'Have something with your morning coffee',
};

const REPLY_TEMPLATES: ReplyTemplate[] = [
  ENERGY_REPLY,
  {
    topicPattern: /sleep|night|rest|recover/i,
    entryPattern: /\[(e\d+)\] \S+ woke /g,
    metric: 'sleep',
    observation:
      'Here are your latest nights. It may be worth noticing what the evenings before them were like.',
    nextStep: 'Wind down with a short walk after dinner',
  },
  {
    topicPattern: /mood|feel|stress/i,
    entryPattern: /\[(e\d+)\] \S+ mood /g,
    metric: 'mood',
    observation: 'These are your latest check-ins. What do the brighter ones have in common for you?',
    nextStep: 'Take three slow breaths before lunch',
  },
];

/** Answers after `delayMs` with template text around a real figure and real entries of the context. */
export function createFakeCoachModel(delayMs: number): CoachModel {
  return { generateReply: (context) => setTimeout(delayMs, buildTemplatedReply(context)) };
}

function buildTemplatedReply({ question, recentJournal, matchingMeals }: CoachContext): ModelReply {
  const reply = REPLY_TEMPLATES.find(({ topicPattern }) => topicPattern.test(question)) ?? ENERGY_REPLY;
  const citedReferences = [
    ...listReferences(matchingMeals, reply.entryPattern),
    ...listReferences(recentJournal, reply.entryPattern).toReversed(),
  ].slice(0, CITATION_COUNT);

  const paragraphs = [
    quotePattern(recentJournal, reply) ?? quoteAverage(recentJournal, reply) ?? EMPTY_JOURNAL_TEXT,
    ...(citedReferences.length > 0 ? [reply.observation] : []),
  ];
  return {
    body: paragraphs.join('\n\n'),
    citedReferences,
    nextStep: reply.nextStep,
    isMedicalTopic: false,
    isCrisis: false,
    tokenCount: 0,
  };
}

function quotePattern(recentJournal: string, { metric }: ReplyTemplate): string | null {
  const match = new RegExp(`^${metric} averaged (\\S+) (on the .+), and (\\S+) on the (\\d+) days`, 'm').exec(
    recentJournal,
  );
  return (
    match &&
    `Your ${metric} averaged **${match[1]}** ${match[2]}, and **${match[3]}** on the other ${match[4]}.`
  );
}

function quoteAverage(recentJournal: string, { metric }: ReplyTemplate): string | null {
  const match = new RegExp(`<all_days>[^<]*?${metric} ([^;(]+) \\((\\d+) days`).exec(recentJournal);
  return match && `Your ${metric} averaged **${match[1]}** over the ${match[2]} days you logged it.`;
}

function listReferences(text: string, entryPattern: RegExp): string[] {
  return [...text.matchAll(entryPattern)].flatMap((match) => match[1] ?? []);
}
