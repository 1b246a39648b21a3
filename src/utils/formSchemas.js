import { Buffer } from 'buffer';
import { z } from 'zod';

// Each message is a translation key.

const countBytes = text => Buffer.byteLength(text);

export const requiredTextSchema = z.string().trim().min(1, 'errors.required');

export const nameSchema = requiredTextSchema.max(100, 'errors.nameTooLong');

export const emailSchema = requiredTextSchema.regex(
  /^[^\s@]+@[^\s@]+$/,
  'errors.invalidEmail',
);

export const passwordSchema = z.string().min(1, 'errors.required');

export const newPasswordSchema = z
  .string()
  .refine(password => countBytes(password) >= 8, 'errors.passwordTooShort')
  .refine(password => countBytes(password) <= 72, 'errors.passwordTooLong');

export const storeIdsSchema = z
  .array(z.string())
  .min(1, 'errors.storeRequired');
