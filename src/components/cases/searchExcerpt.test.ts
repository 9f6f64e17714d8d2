import { buildSearchExcerpt } from './searchExcerpt';

function buildExcerpt(text, term) {
  return buildSearchExcerpt({ source: 'note', text, term }, [term]);
}

it('starts four words before the match', () => {
  const tokens = buildExcerpt('one two three four five six crack seven', 'crack');

  expect(tokens.map(token => token.text).join(' ')).toBe('… three four five six crack seven');
});

it.each([
  ['Un dégât ancien', 'degat', 'dégât'],
  ['Call 06 12 34 56 78 first', '612345678', '06 12 34 56 78'],
])('marks the match in "%s" as it was written', (text, term, expectedText) => {
  const markedTokens = buildExcerpt(text, term).filter(token => token.isMatch);

  expect(markedTokens).toEqual([{ text: expectedText, isMatch: true }]);
});
