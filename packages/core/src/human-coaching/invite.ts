import { boolean, object, type InferType } from 'yup';
import { MAX_DISPLAY_NAME_LENGTH } from '../account/profile.ts';
import { createFormatSchema, createTextSchema } from '../api/schemas.ts';

/** Omits both members of each look-alike group: 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_DAYS = 7;
export const MAX_OPEN_INVITE_COUNT = 100;

const INVITE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

/** An invite that can still be redeemed, as its coach sees it. */
export interface Invite {
  id: string;
  code: string;
  label: string;
  coversBilling: boolean;
  expiresAt: string;
}

/** What the holder of a code learns before agreeing to link. */
export interface InvitePreview {
  code: string;
  coachName: string;
  coversBilling: boolean;
}

function normalizeInviteCode(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

const inviteCodeSchema = createFormatSchema(
  `\${path} must have ${INVITE_CODE_LENGTH} letters or digits`,
  (text) => INVITE_CODE_PATTERN.test(normalizeInviteCode(text)),
  normalizeInviteCode,
);

export const inviteCodeInputSchema = object({ code: inviteCodeSchema.required() });

export const newInviteSchema = object({
  label: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
  coversBilling: boolean(),
});

export type NewInvite = InferType<typeof newInviteSchema>;
