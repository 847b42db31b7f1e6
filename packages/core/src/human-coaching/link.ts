import { object, string } from 'yup';
import { idSchema } from '../api/schemas.ts';
import type { LocalDate } from '../time/local-date.ts';
import { inviteCodeInputSchema } from './invite.ts';

export const COACH_LINK_STATUSES = ['active', 'revoked'] as const;
const SHARING_SCOPES = ['all_history', 'from_today'] as const;

export type CoachLinkStatus = (typeof COACH_LINK_STATUSES)[number];
export type SharingScope = (typeof SHARING_SCOPES)[number];

/** A link as its client sees it. */
export interface CoachLink {
  id: string;
  coachName: string;
  status: CoachLinkStatus;
  coversBilling: boolean;
  /** The first date that the coach can read; `null` shares all history. */
  sharedFrom: LocalDate | null;
  createdAt: string;
}

export const linkIdSchema = object({ linkId: idSchema.required() });

export const newCoachLinkSchema = inviteCodeInputSchema.shape({
  sharingScope: string().oneOf(SHARING_SCOPES).required(),
});
