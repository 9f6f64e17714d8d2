export interface Note {
  id: string;
  caseId: string;
  text: string;
  siteObservation: boolean;
  authorId: string;
  createdAt: string;
  /** Set when the note is marked "Entered in error". */
  retractedAt: string | null;
}
