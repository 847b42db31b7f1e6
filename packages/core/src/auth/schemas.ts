import { object, string } from 'yup';
import { createFormatSchema } from '../api/schemas.ts';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const addressSchema = string().email().required();

export const emailSchema = createFormatSchema(
  '${path} must be an e-mail address',
  (text) => text.length <= MAX_EMAIL_LENGTH && addressSchema.isValidSync(text.trim()),
  (text) => text.trim().toLowerCase(),
);

export const newPasswordSchema = string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const signInSchema = object({
  email: emailSchema.required(),
  password: string().max(MAX_PASSWORD_LENGTH).required(),
});

export const signUpSchema = object({
  email: emailSchema.required(),
  password: newPasswordSchema.required(),
  role: string().oneOf(['journaler', 'coach'] as const),
});
