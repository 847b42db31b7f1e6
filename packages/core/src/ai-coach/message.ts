import { object, string, type InferType } from 'yup';
import { GLUCOSE_UNITS } from '../account/profile.ts';
import { createNonBlankTextSchema, idSchema, MAX_TEXT_LENGTH } from '../api/schemas.ts';
import type { Entry } from '../journal/entry.ts';

/** An `answer` comes from the model and counts against the allowance. `support` is fixed text and is free. */
export const AI_COACH_REPLY_KINDS = ['answer', 'support'] as const;
export const REPORT_REASONS = ['inaccurate', 'harmful', 'judgemental', 'other'] as const;

/** The number of earlier messages that the model receives with a question. */
export const CONVERSATION_MESSAGE_COUNT = 6;

export type AiCoachReplyKind = (typeof AI_COACH_REPLY_KINDS)[number];
export type ReportReason = (typeof REPORT_REASONS)[number];

export interface AiCoachReply {
  id: string;
  kind: AiCoachReplyKind;
  /** Plain text. A blank line separates paragraphs, and `**` encloses emphasis. */
  body: string;
  /** The not-medical-advice notice, when the exchange mentions symptoms or medication. */
  notice: string | null;
  /** The cited entries that still exist, in their current state. */
  citedEntries: Entry[];
  /** The title of a custom challenge; `null` when none was offered or the user dismissed it. */
  nextStep: string | null;
  isReported: boolean;
  createdAt: string;
}

/** A message of the user, with the coach's reply to it. */
export interface AiCoachMessage {
  id: string;
  body: string;
  status: 'pending' | 'failed' | 'answered';
  reply: AiCoachReply | null;
  createdAt: string;
}

export interface AiCoachMessagePage {
  /** Newest first. */
  messages: AiCoachMessage[];
  /** The `before` value that requests the next older page; `null` on the last page. */
  nextCursor: string | null;
}

export const newAiCoachMessageSchema = object({
  id: idSchema.required(),
  body: createNonBlankTextSchema(MAX_TEXT_LENGTH).required(),
  // The default of the device's region, which applies while the profile has no glucose unit.
  deviceGlucoseUnit: string().oneOf(GLUCOSE_UNITS),
});

export const replyReportSchema = object({
  id: idSchema.required(),
  reason: string().oneOf(REPORT_REASONS).required(),
});

export type NewAiCoachMessage = InferType<typeof newAiCoachMessageSchema>;
