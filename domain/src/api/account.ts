import { z } from 'zod';
import { LANGUAGES, ROLES, type Firm, type Member } from '../model/firm';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, MIN_PASSWORD_LENGTH } from '../validation/limits';
import { nameSchema, requiredNameSchema, storableTextSchema } from '../validation/text';

export const INVITE_CODE_LENGTH = 8;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().refine(isTimeZone, 'invalidTimeZone');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('invalidEmail').max(MAX_NAME_LENGTH, 'nameTooLong'));

/** Keyboards encode accents differently, so a password is normalised before it is hashed. */
export const passwordSchema = storableTextSchema
  .normalize('NFC')
  .min(1, 'required')
  .max(MAX_SHORT_TEXT_LENGTH, 'shortTextTooLong');

export const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, 'passwordTooShort');

/** A code as people type or paste it: in any letter case, with spaces or hyphens. */
export const typedCodeSchema = storableTextSchema
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .toUpperCase();

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceName: nameSchema.optional(),
});

export const signUpSchema = loginSchema.extend({
  password: newPasswordSchema,
  displayName: requiredNameSchema,
});

export const refreshSchema = z.object({ refreshToken: z.string().min(1) });

export const createFirmSchema = z.object({
  name: requiredNameSchema,
  language: z.enum(LANGUAGES).default('en'),
  timeZone: timeZoneSchema.default('UTC'),
});

export const joinFirmSchema = z.object({
  inviteCode: typedCodeSchema.length(INVITE_CODE_LENGTH, 'inviteCodeLength'),
});

export const updateMemberSchema = z.object({
  role: z.enum(ROLES).optional(),
  active: z.boolean().optional(),
});

export type LoginRequest = z.input<typeof loginSchema>;
export type SignUpRequest = z.input<typeof signUpSchema>;
export type CreateFirmRequest = z.input<typeof createFirmSchema>;
export type JoinFirmRequest = z.input<typeof joinFirmSchema>;
export type UpdateMemberRequest = z.input<typeof updateMemberSchema>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Membership {
  firm: Firm;
  member: Member;
}

/** The response of `GET /account`. */
export type AccountResponse = Membership | { firm: null; member: null };
