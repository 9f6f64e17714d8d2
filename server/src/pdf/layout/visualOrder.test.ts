import { convertToVisualOrder } from './visualOrder';

// Escapes keep an editor from reordering the expected strings.
const [ALEF, BEH, JEEM] = ['\u0627', '\u0628', '\u062c'];

it.each([
  [
    'an Arabic name in a sentence',
    `Mr ${ALEF}${BEH} ${JEEM} came.`,
    `Mr ${JEEM} ${BEH}${ALEF} came.`,
  ],
  ['a sentence that starts with one', `${ALEF} ${BEH} came.`, `${BEH} ${ALEF} came.`],
  ['a number in Arabic text', `${ALEF} 12 ${BEH}.`, `.${BEH} 12 ${ALEF}`],
  ['brackets in Arabic text', `${ALEF} (${BEH})`, `(${BEH}) ${ALEF}`],
  ['an emoji between Arabic words', `Wrote ${ALEF} 👍 ${BEH}`, `Wrote ${BEH} 👍 ${ALEF}`],
])('orders %s', (_description, line, expected) => {
  expect([...convertToVisualOrder(line, [line])]).toEqual([expected]);
});

it('keeps the first words of a wrapped paragraph on its first line', () => {
  const lines = [`${ALEF} ${BEH} `, `12 ${JEEM}`];

  expect([...convertToVisualOrder(lines.join(''), lines)]).toEqual([
    `${BEH} ${ALEF}`,
    `${JEEM} 12`,
  ]);
});
