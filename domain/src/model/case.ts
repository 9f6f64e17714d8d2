export const CASE_TYPES = ['finding', 'service', 'enforcement', 'other'] as const;
export type CaseType = (typeof CASE_TYPES)[number];

export const OPEN_CASE_STATUSES = ['new', 'assigned', 'on_site', 'drafting', 'review'] as const;
export const CASE_STATUSES = [...OPEN_CASE_STATUSES, 'closed', 'archived'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

/** A name or address that has since been corrected. */
export interface FormerDetail {
  /** `null` for the case's own client name and address. */
  partyId: string | null;
  kind: 'name' | 'address';
  value: string;
}

/** In every row, a field ending in `At` is a UTC timestamp in the format of `Date.toISOString`. */
export interface Case {
  id: string;
  firmId: string;
  /** `YYYY-NNNN`; `null` until the server has received the case. */
  reference: string | null;
  title: string;
  clientName: string;
  address: string;
  type: CaseType;
  description: string;
  /** A calendar date, `YYYY-MM-DD`, that reads the same in every time zone. */
  dueDate: string;
  plannedVisitAt: string | null;
  assigneeId: string | null;
  assignedAt: string | null;
  assignedBy: string | null;
  status: CaseStatus;
  /** The comment of the latest return from review; cleared by the next transition. */
  reviewComment: string | null;
  reviewCommentBy: string | null;
  photoCount: number;
  docCount: number;
  /** Whether a report draft is in conflict or could not be finalised. */
  hasConflict: boolean;
  createdBy: string;
  /** The creator's local calendar date at creation, `YYYY-MM-DD`. */
  creationDate: string;
  createdAt: string;
  updatedAt: string;
  closedAt: string | null;
  archivedAt: string | null;
  withdrawnAt: string | null;
  withdrawalReason: string | null;
  /** Kept for redaction, because earlier notes still contain them. */
  formerDetails: FormerDetail[];
}
