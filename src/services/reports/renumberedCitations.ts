import type { Photo } from '@jurat/domain/model/media';
import { findCitationProblems, type CitingText } from '@jurat/domain/reports/citationTracking';

/** If so, `text` needs correcting before it gains citations: a number cannot mean two photos. */
export function hasRenumberedCitations(text: CitingText, photos: Photo[]): boolean {
  return findCitationProblems(text, photos).some(problem => problem.kind === 'renumbered');
}
