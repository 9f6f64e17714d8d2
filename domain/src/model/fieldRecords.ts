export const PARTY_ROLES = ['addressee', 'debtor', 'occupant', 'witness', 'other'] as const;
export type PartyRole = (typeof PARTY_ROLES)[number];

export const SERVICE_OUTCOMES = [
  'served_in_person',
  'left_with_person',
  'notice_left',
  'no_answer',
  'refused',
  'not_at_address',
] as const;
export type ServiceOutcome = (typeof SERVICE_OUTCOMES)[number];

export interface Coordinates {
  lat: number;
  lng: number;
  accuracyM: number;
}

export interface CaseParty {
  id: string;
  caseId: string;
  name: string;
  role: PartyRole;
  address: string;
  phone: string;
  authorId: string;
  createdAt: string;
  deletedAt: string | null;
}

export interface Visit {
  id: string;
  caseId: string;
  /** Copied from the case when the visit is recorded, because the case's address can change. */
  address: string;
  arrivedAt: string;
  arrivalCoordinates: Coordinates | null;
  /** `null` while the officer is on site. */
  leftAt: string | null;
  departureCoordinates: Coordinates | null;
  presentPartyIds: string[];
  /** Whether the times were typed later instead of recorded on site. */
  enteredAfterwards: boolean;
  /** Set when the visit is a service attempt. */
  outcome: ServiceOutcome | null;
  recipientPartyId: string | null;
  /** The recipient's relation to the addressee, such as "Spouse". */
  recipientCapacity: string;
  authorId: string;
  createdAt: string;
  /** Set when the visit is marked "Entered in error". */
  retractedAt: string | null;
}

export interface Money {
  /** Hundredths of `currency`, whatever its own minor unit. */
  cents: number;
  /** An ISO 4217 code, such as "EUR". */
  currency: string;
}

export interface InventoryItem {
  id: string;
  caseId: string;
  description: string;
  quantity: number;
  serialNumber: string;
  /** The estimated value of one unit. It keeps its currency when the firm's changes. */
  unitValue: Money | null;
  photoId: string | null;
  authorId: string;
  createdAt: string;
  deletedAt: string | null;
}
