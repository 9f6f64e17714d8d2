import { findPhotoCitations, getCitedPhotoNumbers } from './photoCitations';

it.each([
  ['See Photo 3.', [3]],
  ['voir la photo n°\u00A03', [3]],
  ['photograph no. 12', [12]],
  ['Photo #4', [4]],
  ['Photos 3, 4 and 7', [3, 4, 7]],
  ['Photos 3, 4, and 7', [3, 4, 7]],
  ['photographies 3 à 5 et 9', [3, 4, 5, 9]],
  ['Photos 2–4', [2, 3, 4]],
  ['Photo 3, 40 cm wide', [3]],
  ['Photos 3-2026', [3]],
  ['Photos 5 to 2', [5]],
  ['a telephoto 200 lens', []],
  ['I photographed 3 rooms', []],
  ['# Photographs\n12 were taken.', []],
  ['Photos 1 and 2\n- 4 chairs', [1, 2]],
])('reads %j as citing %j', (body, expectedNumbers) => {
  expect([...getCitedPhotoNumbers(body)]).toEqual(expectedNumbers);
});

it('returns the offsets of the cited numbers', () => {
  const body = 'Cracks (Photos 3 and 4) run north.';

  const [{ start, end }] = findPhotoCitations(body);

  expect(body.slice(start, end)).toBe('3 and 4');
});

it('reads a body with long runs of spaces', () => {
  const spaces = ' '.repeat(29_000);

  expect([...getCitedPhotoNumbers(`Photo${spaces}Photos 1${spaces}.`)]).toEqual([1]);
});
