import type { Language } from '../model/firm';
import type { Photo } from '../model/media';
import type { Report } from '../model/report';
import { findById } from '../model/rowSet';
import { findPhotoCitations, getCitedPhotoNumbers, type PhotoCitation } from './photoCitations';
import { formatPhotoNumbers } from './reportFormats';

export type CitingText = Pick<Report, 'body' | 'photoIdsByNumber'>;
type CitablePhoto = Pick<Photo, 'id' | 'photoNumber' | 'deletedAt'>;

export type CitationProblem =
  | { kind: 'renumbered'; citedNumber: number; currentNumber: number }
  | { kind: 'deleted' | 'unknown'; citedNumber: number };

const PHOTO_NUMBER_PLACEHOLDERS: Record<Language, string> = {
  en: '[photo number]',
  fr: '[numéro de la photo]',
};

// Both match at the end of the text that precedes a citation's first number.
const PLURAL_KEYWORD = /(photo(?:graph(?:ie)?)?)s(\s*(?:n[°ºo])?)s?([.#\s]*)$/i;
const PARENTHESISED_KEYWORD = /[^\S\r\n]?\(photo[a-z]*\s*(?:n[°ºo]s?\.?|#)?\s*$/i;

/** Returns the photo that the writer saw as `citedNumber`, or else the one that has it now. */
function findCitedPhoto(citedNumber: number, text: CitingText, photos: CitablePhoto[]) {
  const photoId = text.photoIdsByNumber[citedNumber];
  return photoId
    ? findById(photos, photoId)
    : photos.find(photo => photo.photoNumber === citedNumber);
}

/**
 * Returns the `photoIdsByNumber` to save with `text.body`. A number that was already cited keeps
 * its photo, and a new one takes the photo that has that number now.
 */
export function updatePhotoIdsByNumber(
  text: CitingText,
  photos: CitablePhoto[],
): Record<string, string> {
  const entries = [...getCitedPhotoNumbers(text.body)].flatMap(citedNumber => {
    const photoId =
      text.photoIdsByNumber[citedNumber] ?? findCitedPhoto(citedNumber, text, photos)?.id;
    return photoId ? [[citedNumber, photoId]] : [];
  });
  return Object.fromEntries(entries);
}

/** Lists each cited number that no longer identifies its photo. `photos` includes deleted rows. */
export function findCitationProblems(text: CitingText, photos: CitablePhoto[]): CitationProblem[] {
  return [...getCitedPhotoNumbers(text.body)].flatMap((citedNumber): CitationProblem[] => {
    const photo = findCitedPhoto(citedNumber, text, photos);
    if (!photo) {
      return [{ kind: 'unknown', citedNumber }];
    }
    if (photo.deletedAt !== null) {
      return [{ kind: 'deleted', citedNumber }];
    }
    const currentNumber = photo.photoNumber;
    return currentNumber === citedNumber
      ? []
      : [{ kind: 'renumbered', citedNumber, currentNumber }];
  });
}

function replaceCitedNumbers(
  body: string,
  citation: PhotoCitation,
  photoNumbers: number[],
  language: Language,
): string {
  const prefix = body.slice(0, citation.start);
  const suffix = body.slice(citation.end);
  if (photoNumbers.length === 0 && PARENTHESISED_KEYWORD.test(prefix) && suffix.startsWith(')')) {
    return prefix.replace(PARENTHESISED_KEYWORD, '') + suffix.slice(1);
  }
  const numbers = formatPhotoNumbers(photoNumbers, language) || PHOTO_NUMBER_PLACEHOLDERS[language];
  const isPlural = photoNumbers.length > 1;
  return (isPlural ? prefix : prefix.replace(PLURAL_KEYWORD, '$1$2$3')) + numbers + suffix;
}

/**
 * Gives each cited photo its current number, and removes the numbers of missing photos. A citation
 * with no number left is removed if it is in parentheses, and otherwise gets a placeholder.
 */
export function correctPhotoCitations(
  text: CitingText,
  photos: CitablePhoto[],
  language: Language,
): CitingText {
  let { body } = text;
  // Last to first, so that a replacement never shifts the offsets of the remaining citations.
  for (const citation of findPhotoCitations(text.body).reverse()) {
    const currentNumbers = citation.photoNumbers.flatMap(citedNumber => {
      const photo = findCitedPhoto(citedNumber, text, photos);
      return photo?.deletedAt === null ? photo.photoNumber : [];
    });
    if (currentNumbers.join() !== citation.photoNumbers.join()) {
      body = replaceCitedNumbers(body, citation, [...new Set(currentNumbers)], language);
    }
  }
  return { body, photoIdsByNumber: updatePhotoIdsByNumber({ body, photoIdsByNumber: {} }, photos) };
}
