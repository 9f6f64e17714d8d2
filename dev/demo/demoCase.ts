import type { CaseStatus, CaseType } from '@jurat/domain/model/case';
import type { PartyRole, ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import type { DemoAccount } from './demoAccounts';

// Every `day` counts working days from today: -1 is the previous one. Every `time` is the firm's.

export interface DemoPhoto {
  /** A file in `photos/`, without its extension. */
  image: string;
  caption: string;
  areaLabel?: string;
  /** Becomes a site note, and a sentence of the report that cites the photo. */
  observation?: string;
  hasNoCoordinates?: boolean;
}

interface DemoParty {
  name: string;
  role: PartyRole;
  phone?: string;
}

export interface DemoVisit {
  day: number;
  time: string;
  durationMinutes: number;
  presentPartyNames?: string[];
  outcome?: ServiceOutcome;
  recipient?: { name: string; capacity: string };
  photos?: DemoPhoto[];
  observations?: string[];
  inventoryItems?: DemoInventoryItem[];
}

export interface DemoInventoryItem {
  description: string;
  quantity: number;
  unitValuePounds: number;
  serialNumber?: string;
}

export interface DemoDocument {
  label: string;
  text: string;
}

export interface DemoCase {
  title: string;
  type: CaseType;
  clientName: string;
  address: string;
  description: string;
  /** The status at which the case's history ends. */
  status: CaseStatus;
  schedule: { openedDay: number; dueDay: number };
  assignee?: DemoAccount;
  plannedVisit?: { day: number; time: string };
  officeNote?: string;
  documents?: DemoDocument[];
  parties?: DemoParty[];
  visits?: DemoVisit[];
  /** What a party said, in the words of the report. */
  statement?: string;
  /** Returns the case from review to drafting. */
  reviewComment?: string;
  withdrawalReason?: string;
  /** `author` creates the case, and later edits its draft at the same time as the assignee. */
  conflictingEdit?: { author: DemoAccount; originalText: string; replacementText: string };
}
