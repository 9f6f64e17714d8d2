import { z } from 'zod';
import { LANGUAGES, ROLES, type Firm, type Member } from '../model/firm';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, MIN_PASSWORD_LENGTH } from '../validation/limits';
import {
  nameSchema,
  requiredNameSchema,
  shortTextSchema,
  storableTextSchema,
} from '../validation/text';
import { currencySchema, timeZoneSchema } from '../validation/values';

export const INVITE_CODE_LENGTH = 8;
export const RESET_CODE_LENGTH = 12;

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
const typedCodeSchema = storableTextSchema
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

export const firmDetailsSchema = z.object({
  name: requiredNameSchema,
  address: shortTextSchema,
  phone: nameSchema,
  email: nameSchema
    .toLowerCase()
    .refine(text => text === '' || emailSchema.safeParse(text).success, 'invalidEmail'),
  language: z.enum(LANGUAGES),
  timeZone: timeZoneSchema,
  currency: currencySchema,
});

export const updateFirmSchema = firmDetailsSchema.partial();

export const updateAccountSchema = z.object({ displayName: requiredNameSchema });

export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const resetPasswordSchema = loginSchema.extend({
  resetCode: typedCodeSchema.length(RESET_CODE_LENGTH, 'resetCodeLength'),
  password: newPasswordSchema,
});

export const requestDeletionSchema = z.object({ password: passwordSchema });

export type LoginRequest = z.input<typeof loginSchema>;
export type SignUpRequest = z.input<typeof signUpSchema>;
export type CreateFirmRequest = z.input<typeof createFirmSchema>;
export type JoinFirmRequest = z.input<typeof joinFirmSchema>;
export type UpdateMemberRequest = z.input<typeof updateMemberSchema>;
export type UpdateFirmRequest = z.input<typeof updateFirmSchema>;
export type UpdateAccountRequest = z.input<typeof updateAccountSchema>;
export type ChangePasswordRequest = z.input<typeof changePasswordSchema>;
export type ResetPasswordRequest = z.input<typeof resetPasswordSchema>;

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

export interface SignedInDevice {
  id: string;
  deviceName: string;
  signedInAt: string;
  lastSeenAt: string;
  /** Whether this device sent the request. */
  isCurrent: boolean;
  /** The password has changed since it signed in. It still holds data, so it can be revoked. */
  isSignInRequired: boolean;
}

export interface IssuedResetCode {
  email: string;
  resetCode: string;
  expiresAt: string;
}

export interface DeletionRequest {
  id: string;
  userId: string;
  requestedAt: string;
  /** The server completes the request before this time, unless an admin already has. */
  deadlineAt: string;
  state: 'open' | 'done';
}

/** What admins know about a member beyond the synced row. */
export interface MemberStatus {
  id: string;
  email: string;
  lastSyncedAt: string | null;
  /** `null` unless the member has an open deletion request. */
  deletionDeadlineAt: string | null;
}
