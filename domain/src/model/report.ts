import type { CaseType } from './case';
import type { Language } from './firm';
import type { Photo } from './media';

type ReportStatus = 'draft' | 'final';

/**
 * - `current`: the draft that the editor opens. A case has at most one.
 * - `conflict`: text saved concurrently with another report, waiting to be resolved.
 * - `superseded`: text that a resolution replaced or that was discarded, kept for retrieval.
 */
type DraftState = 'current' | 'conflict' | 'superseded';

export type FinaliseFailure = 'stale_revision' | 'media_changed' | 'visit_retracted';

/** What a final report displays of its case, as it was at sign-off. */
interface ApprovedLabels {
  caseType: CaseType;
  language: Language;
  photos: Pick<Photo, 'id' | 'caption' | 'areaLabel'>[];
}

export interface Report {
  id: string;
  caseId: string;
  version: number;
  body: string;
  status: ReportStatus;
  /** `null` for a final report. */
  draftState: DraftState | null;
  aiAssisted: boolean;
  /** For each photo number cited in `body`, the id of the photo that the writer saw. */
  photoIdsByNumber: Record<string, string>;
  /** The id of the mutation that last wrote `body`. */
  revision: string;
  updatedBy: string;
  updatedAt: string;
  /** Why the last finalisation left this text as a draft; cleared by the next save. */
  finaliseFailure: FinaliseFailure | null;
  finalisedBy: string | null;
  finalisedAt: string | null;
  /** The ids of the photos and documents that a final report includes. */
  includedMediaIds: string[];
  /** `null` for a draft. */
  approvedLabels: ApprovedLabels | null;
  /** `null` on a final report until the server has confirmed it. */
  snapshotSha256: string | null;
}
