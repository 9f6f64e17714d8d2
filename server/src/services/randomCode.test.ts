import { generateRandomCode } from './randomCode';

it('returns capital letters and digits of the requested length', () => {
  expect(generateRandomCode(8)).toMatch(/^[A-Z0-9]{8}$/);
});

it('uses no ambiguous character', () => {
  expect(generateRandomCode(2_000)).not.toMatch(/[0O1ILUV]/);
});
