import {
  DECLINED_ADVICE_REPLY,
  isSafeNextStep,
  MAX_CHALLENGE_TITLE_LENGTH,
  mentionsMedicalTopic,
  removeProhibitedAdvice,
  SUPPORT_REPLY,
  type AiCoachReplyKind,
} from '@food-journal/core';
import type { ModelReply } from './coach-model.ts';

const MAX_CITATION_COUNT = 6;
const INLINE_REFERENCE_PATTERN = / ?[[(]e\d+(?:, ?e\d+)*[\])]/g;

export interface ReviewedReply {
  kind: AiCoachReplyKind;
  body: string;
  hasMedicalNotice: boolean;
  citedEntryIds: string[];
  nextStep: string | null;
  tokenCount: number;
}

export function createSupportReply(tokenCount = 0): ReviewedReply {
  return {
    kind: 'support',
    body: SUPPORT_REPLY,
    hasMedicalNotice: false,
    citedEntryIds: [],
    nextStep: null,
    tokenCount,
  };
}

/** Applies the safety rules to model output, and drops each reference that `entryIdsByReference` lacks. */
export function reviewModelReply(
  reply: ModelReply,
  question: string,
  entryIdsByReference: ReadonlyMap<string, string>,
): ReviewedReply {
  if (reply.isCrisis) return createSupportReply(reply.tokenCount);

  const citedEntryIds = reply.citedReferences.flatMap(
    (reference) => entryIdsByReference.get(reference) ?? [],
  );
  return {
    kind: 'answer',
    body: removeProhibitedAdvice(reply.body.replace(INLINE_REFERENCE_PATTERN, '')) || DECLINED_ADVICE_REPLY,
    hasMedicalNotice:
      reply.isMedicalTopic || mentionsMedicalTopic(question) || mentionsMedicalTopic(reply.body),
    citedEntryIds: [...new Set(citedEntryIds)].slice(0, MAX_CITATION_COUNT),
    nextStep: reviewNextStep(reply.nextStep),
    tokenCount: reply.tokenCount,
  };
}

function reviewNextStep(title: string | null): string | null {
  return title && title.length <= MAX_CHALLENGE_TITLE_LENGTH && isSafeNextStep(title) ? title : null;
}
