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
}

/** What an admin can edit. */
export interface FirmDetails extends Letterhead {
  /** The ISO 4217 code, such as "EUR", in which new values are entered. */
  currency: string;
}

export interface Firm extends FirmDetails {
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
