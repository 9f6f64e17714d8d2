import { findPhotoCitations, getCitedPhotoNumbers } from '../../reports/photoCitations';
import type { Fact } from './fact';

/**
 * Returns the photos that `text` cites and `referenceText` does not. A range can cite hundreds, so
 * each is returned once, and again only where a later citation needs a fact to be marked.
 */
export function findMissingPhotoFacts(text: string, referenceText: string): Fact[] {
  const referenceNumbers = getCitedPhotoNumbers(referenceText);
  const returnedNumbers = new Set<number>();
  const facts: Fact[] = [];
  for (const { start, end, photoNumbers } of findPhotoCitations(text)) {
    const missingNumbers = photoNumbers.filter(photoNumber => !referenceNumbers.has(photoNumber));
    missingNumbers.forEach((photoNumber, index) => {
      if (index === 0 || !returnedNumbers.has(photoNumber)) {
        returnedNumbers.add(photoNumber);
        const label = `Photo ${photoNumber}`;
        facts.push({ start, end, kind: 'photo', text: label, key: label, impliedKeys: [] });
      }
    });
  }
  return facts;
}
