import { boolean, object, string } from 'yup';
import { createFormatSchema, createTextSchema } from '../api/schemas.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAIL_CODE_LENGTH = 6;
export const MAIL_LIFETIME_MINUTES = 15;
const MAX_EMAIL_LENGTH = 254;
const MAX_INVITE_CODE_LENGTH = 20;
const MAIL_CODE_PATTERN = new RegExp(`^\\d{${MAIL_CODE_LENGTH}}$`);

const addressSchema = string().email().required();

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export const emailSchema = createFormatSchema(
  '${path} must be an e-mail address',
  (text) => text.length <= MAX_EMAIL_LENGTH && addressSchema.isValidSync(text.trim()),
  normalizeEmail,
);

export const mailCodeSchema = createFormatSchema(
  `\${path} must be ${MAIL_CODE_LENGTH} digits`,
  (text) => MAIL_CODE_PATTERN.test(text.replace(/\s/g, '')),
  (text) => text.replace(/\s/g, ''),
);

const newPasswordSchema = string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const passwordSchema = string().max(MAX_PASSWORD_LENGTH);
const signUpRoleSchema = string().oneOf(['journaler', 'coach'] as const);

export const signInSchema = object({
  email: emailSchema.required(),
  password: passwordSchema.required(),
});

export const signUpSchema = object({
  email: emailSchema.required(),
  password: newPasswordSchema.required(),
  role: signUpRoleSchema,
});

export const signInRequestSchema = object({
  email: emailSchema.required(),
  /** Applies only when the sign-in creates an account. */
  role: signUpRoleSchema,
  inviteCode: createTextSchema(MAX_INVITE_CODE_LENGTH),
});

/** Either the `token` of a mailed link, or the `code` of the same mail. */
export const mailCredentialSchema = object({ token: string(), code: mailCodeSchema });

export const mailSignInSchema = mailCredentialSchema.shape({
  /** Required with `code`. */
  email: emailSchema,
  /** Opens an account whose address is unconfirmed. */
  password: passwordSchema,
  /** Moves the address from an unconfirmed account to a new, empty one. */
  shouldCreateNewAccount: boolean(),
});

export const emailChangeSchema = object({
  email: emailSchema.required(),
  /** Required once the current address is confirmed. */
  password: passwordSchema,
});

export const passwordChangeSchema = object({
  newPassword: newPasswordSchema.required(),
  currentPassword: passwordSchema,
});
