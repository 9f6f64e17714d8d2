import { cycleHeading, findNextPlaceholder, insertParagraphs, insertPhrase } from './textEdits';

/** One `|` marks the cursor, and two mark a selection. */
function parseText(markedText) {
  const body = markedText.replaceAll('|', '');
  const start = markedText.indexOf('|');
  return { body, selection: { start, end: Math.max(start, markedText.lastIndexOf('|') - 1) } };
}

function markCursor({ body, selection }) {
  return `${body.slice(0, selection.end)}|${body.slice(selection.end)}`;
}

it.each([
  ['Intro\nFind|ings', 'Intro\n# Find|ings'],
  ['# Hall|', '## Hall|'],
  ['#|# Hall', '|Hall'],
  ['|\nText', '# |\nText'],
])('cycles the heading of %j', (text, expectedText) => {
  expect(markCursor(cycleHeading(parseText(text)))).toBe(expectedText);
});

it.each([
  ['It is damp|.', 'It is damp (Photo 2)|.'],
  ['A stain |was seen', 'A stain (Photo 2)| was seen'],
  ['A |stain|.', 'A stain (Photo 2)|.'],
  ['A stain |[photo]|.', 'A stain (Photo 2)|.'],
])('inserts a citation into %j', (text, expectedText) => {
  expect(markCursor(insertPhrase(parseText(text), '(Photo 2)'))).toBe(expectedText);
});

it.each([
  ['|', 'Note|'],
  ['First|\n\nLast', 'First\n\nNote|\n\nLast'],
  ['First.| Last', 'First.\n\nNote|\n\nLast'],
])('inserts a paragraph into %j', (text, expectedText) => {
  expect(markCursor(insertParagraphs(parseText(text), 'Note'))).toBe(expectedText);
});

it.each([
  ['|[day]| at [time]', { start: 9, end: 15 }],
  ['[day] at [time]|', { start: 0, end: 5 }],
])('finds the next placeholder in %j', (text, expectedRange) => {
  expect(findNextPlaceholder(parseText(text))).toEqual(expectedRange);
});
