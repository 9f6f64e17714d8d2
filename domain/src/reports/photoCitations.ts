/**
 * "Photo 3", "photo n° 3", "Photos 3, 4 and 7", "photographies 3 à 5". A citation stays on one
 * line, so that a "Photos" heading does not cite the number that starts the next paragraph.
 */
const KEYWORD = /\bphoto(?:graph(?:ie)?)?(s?)[^\S\n]*(?:(?:n[°ºo]s?\.?|#)[^\S\n]*)?(\d{1,7})\b/gi;
const LIST_ITEM = /^[^\S\n]*(?:(–|-|to|à)|(?:,[^\S\n]*)?(?:and|et|&)|,)[^\S\n]*(\d{1,7})\b/i;

/** A longer range is more probably a year or a measurement than a citation. */
const MAX_RANGE_LENGTH = 500;

export interface PhotoCitation {
  /** The offsets in the body of the citation's first digit, and just after its last. */
  start: number;
  end: number;
  photoNumbers: number[];
}

/** Extends `citation` over the numbers and ranges that follow it in `body`. */
function extendCitation(body: string, citation: PhotoCitation): PhotoCitation {
  const photoNumbers = [...citation.photoNumbers];
  let end = citation.end;
  for (let item = LIST_ITEM.exec(body.slice(end)); item; item = LIST_ITEM.exec(body.slice(end))) {
    const [itemText, rangeSeparator, digits] = item;
    const lastNumber = Number(digits);
    const firstNumber = rangeSeparator ? (photoNumbers.at(-1) ?? 0) + 1 : lastNumber;
    if (lastNumber < firstNumber || lastNumber - firstNumber >= MAX_RANGE_LENGTH) {
      break;
    }
    for (let photoNumber = firstNumber; photoNumber <= lastNumber; photoNumber += 1) {
      photoNumbers.push(photoNumber);
    }
    end += itemText.length;
  }
  return { start: citation.start, end, photoNumbers };
}

/** Only a plural keyword starts a list: in "Photo 3, 40 cm wide", 40 is not a citation. */
export function findPhotoCitations(body: string): PhotoCitation[] {
  return Array.from(body.matchAll(KEYWORD), match => {
    const [matchedText, pluralSuffix, digits = ''] = match;
    const end = match.index + matchedText.length;
    const citation = { start: end - digits.length, end, photoNumbers: [Number(digits)] };
    return pluralSuffix ? extendCitation(body, citation) : citation;
  });
}

export function getCitedPhotoNumbers(body: string): Set<number> {
  const citedNumbers = new Set<number>();
  for (const { photoNumbers } of findPhotoCitations(body)) {
    photoNumbers.forEach(photoNumber => citedNumbers.add(photoNumber));
  }
  return citedNumbers;
}
