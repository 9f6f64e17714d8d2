import { truncateText } from './truncateText';

it('returns text that fits unchanged', () => {
  expect(truncateText('Door locked.\nNo answer.', 2)).toBe('Door locked.\nNo answer.');
});

it('cuts a long paragraph between words', () => {
  expect(truncateText('The stain on the bedroom ceiling measures approximately 120 cm.', 1)).toBe(
    'The stain on the bedroom ceiling measures…',
  );
});

it('cuts short lines at the line count', () => {
  expect(truncateText('Kitchen\nHall\nBedroom', 2)).toBe('Kitchen\nHall…');
});

it('does not split a surrogate pair', () => {
  expect(truncateText('🏠'.repeat(100), 1)).toBe(`${'🏠'.repeat(46)}…`);
});
