import type { CaseSectionName } from '../../types/navigation';
import { historySection } from '../history/historySection';
import { documentsSection } from '../media/documents/documentsSection';
import { photosSection } from '../media/photos/photosSection';
import { notesSection } from '../notes/notesSection';
import { reportsSection } from '../reports/reportsSection';
import type { CaseSection } from './caseSectionTypes';

/** The tabs, in the order in which they are displayed. */
export const CASE_SECTION_NAMES: CaseSectionName[] = [
  'photos',
  'documents',
  'notes',
  'reports',
  'history',
];

export const CASE_SECTIONS: Record<CaseSectionName, CaseSection> = {
  photos: photosSection,
  documents: documentsSection,
  notes: notesSection,
  reports: reportsSection,
  history: historySection,
};
