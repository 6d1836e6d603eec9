import type { TFunction } from 'i18next';
import { z } from 'zod';

const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };

/** Catches typing mistakes only. The server decides what is a valid address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function createEmailSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, t('auth.validation.emailRequired'))
    .regex(EMAIL_PATTERN, t('auth.validation.emailInvalid'));
}

export function createExistingPasswordSchema(
  t: TFunction,
): z.ZodType<string, string> {
  return z.string().min(1, t('auth.validation.passwordRequired'));
}

export function createNewPasswordSchema(
  t: TFunction,
): z.ZodType<string, string> {
  return z
    .string()
    .refine(
      password => hasLength(password, PASSWORD_LENGTH),
      t('auth.validation.length', PASSWORD_LENGTH),
    );
}

export function createDisplayNameSchema(
  t: TFunction,
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine(
      name => hasLength(name, DISPLAY_NAME_LENGTH),
      t('auth.validation.length', DISPLAY_NAME_LENGTH),
    );
}

/** Counts code points, as the server does. */
function hasLength(
  text: string,
  limits: { min: number; max: number },
): boolean {
  const { length } = [...text];
  return length >= limits.min && length <= limits.max;
}
