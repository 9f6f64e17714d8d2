export const ROLES = ['officer', 'clerk', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The firm's details as reports print them. */
export interface Letterhead {
  name: string;
  address: string;
  phone: string;
  email: string;
  language: Language;
  /** An IANA name, such as "Europe/Paris". */
  timeZone: string;
  /** An ISO 4217 code, such as "EUR". */
  currency: string;
}

export interface Firm extends Letterhead {
  id: string;
  /** `null` unless the reader is an admin. */
  inviteCode: string | null;
  createdAt: string;
}

export interface Member {
  id: string;
  firmId: string;
  /** `null` once the user's personal data has been deleted. */
  userId: string | null;
  /** Empty once the user's personal data has been deleted. */
  displayName: string;
  role: Role;
  active: boolean;
  deletedAt: string | null;
}
