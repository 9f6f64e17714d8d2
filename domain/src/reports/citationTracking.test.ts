import fc from 'fast-check';
import {
  correctPhotoCitations,
  findCitationProblems,
  updatePhotoIdsByNumber,
} from './citationTracking';
import { getCitedPhotoNumbers } from './photoCitations';
import { formatPhotoCitation } from './reportFormats';

const ORIGINAL_NUMBERS = [1, 2, 3, 4, 5, 6];

/** Builds photos 1 to 6. `changes` maps an original number to a new one, or to 'deleted'. */
function buildPhotos(changes = {}) {
  return ORIGINAL_NUMBERS.map(number => ({
    id: `photo-${number}`,
    photoNumber: Number(changes[number]) || number,
    deletedAt: changes[number] === 'deleted' ? '2026-03-10T09:00:00.000Z' : null,
  }));
}

/** Returns `body` as saved while every photo had its original number. */
function saveBody(body) {
  const photoIdsByNumber = updatePhotoIdsByNumber({ body, photoIdsByNumber: {} }, buildPhotos());
  return { body, photoIdsByNumber };
}

describe('updatePhotoIdsByNumber', () => {
  it('records the photo of each cited number that exists', () => {
    expect(saveBody('Photos 2 and 40').photoIdsByNumber).toEqual({ 2: 'photo-2' });
  });

  it('keeps the photo that the writer saw after another takes its number', () => {
    const photos = buildPhotos({ 4: 7, 5: 4 });

    expect(updatePhotoIdsByNumber(saveBody('Photo 4'), photos)).toEqual({ 4: 'photo-4' });
  });

  it('removes a number that is no longer cited', () => {
    const text = { ...saveBody('Photo 4'), body: 'Photo 5' };

    expect(updatePhotoIdsByNumber(text, buildPhotos())).toEqual({ 5: 'photo-5' });
  });
});

describe('findCitationProblems', () => {
  it.each([
    ['Photos 3 to 5', {}, []],
    ['Photos 3 to 5', { 4: 7 }, [{ kind: 'renumbered', citedNumber: 4, currentNumber: 7 }]],
    ['Photo 4, then photo 4', { 4: 'deleted' }, [{ kind: 'deleted', citedNumber: 4 }]],
    ['Photo 40', {}, [{ kind: 'unknown', citedNumber: 40 }]],
  ])('checks %j after the changes %j', (body, changes, expected) => {
    expect(findCitationProblems(saveBody(body), buildPhotos(changes))).toEqual(expected);
  });
});

describe('correctPhotoCitations', () => {
  it.each([
    ['A 4 cm crack (Photo 4).', { 4: 12 }, 'A 4 cm crack (Photo 12).'],
    ['Photo 4 and Photo 5', { 4: 5, 5: 6, 6: 7 }, 'Photo 5 and Photo 6'],
    ['Photos 4–6', { 4: 5, 5: 6, 6: 7 }, 'Photos 5 to 7'],
    ['Photos 1 to 5', { 4: 9 }, 'Photos 1 to 3, 9 and 5'],
    ['Photos 1-3, Photo 4', { 4: 9 }, 'Photos 1-3, Photo 9'],
    ['(Photos 3 and 4)', { 4: 'deleted' }, '(Photo 3)'],
    ['A crack (Photo 4).', { 4: 'deleted' }, 'A crack.'],
    ['Photo 40 shows a crack.', {}, 'Photo [photo number] shows a crack.'],
  ])('corrects %j after the changes %j', (body, changes, expected) => {
    expect(correctPhotoCitations(saveBody(body), buildPhotos(changes), 'en').body).toBe(expected);
  });

  it('writes a corrected list in French', () => {
    const text = saveBody('photographies n° 1 à 5');

    const { body } = correctPhotoCitations(text, buildPhotos({ 4: 'deleted' }), 'fr');

    expect(body).toBe('photographies n° 1 à 3 et 5');
  });

  it('cites the same photos in the same order after any renumbering', () => {
    const property = fc.property(
      fc.shuffledSubarray(ORIGINAL_NUMBERS, { minLength: 1 }),
      fc.shuffledSubarray([...ORIGINAL_NUMBERS, 7, 8, 9, 10], { minLength: 6 }),
      (citedNumbers, newNumbers) => {
        const photos = buildPhotos([null, ...newNumbers]);
        const text = saveBody(formatPhotoCitation(citedNumbers, 'en'));

        const { body, photoIdsByNumber } = correctPhotoCitations(text, photos, 'en');

        const citedIds = [...getCitedPhotoNumbers(body)].map(number => photoIdsByNumber[number]);
        expect(citedIds).toEqual(citedNumbers.map(number => `photo-${number}`));
      },
    );
    fc.assert(property, { seed: 45, numRuns: 200 });
  });
});
