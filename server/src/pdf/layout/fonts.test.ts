import { convertToPrintableText, splitFontRuns } from './fonts';

it.each([
  ['Telugu', 'శ్రీనివాస్\u200cరెడ్డి'],
  ['Sinhala', 'ශ්\u200dරී'],
  ['Arabic', 'حسن\u200cزاده'],
])('keeps a joiner in one run with its %s letters', (script, name) => {
  expect(splitFontRuns(convertToPrintableText(name), 'serif')).toEqual([
    { text: name, fontPath: expect.stringContaining(script) },
  ]);
});

it('drops a joiner between Latin letters', () => {
  expect(convertToPrintableText('Oka\u200dfor')).toBe('Okafor');
});

it('keeps Chinese punctuation out of the Korean font', () => {
  expect(splitFontRuns('王、陳', 'serif')).toHaveLength(1);
});
