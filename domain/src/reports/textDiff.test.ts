import fc from 'fast-check';
import {
  combineTexts,
  diffWords,
  listDifferingPassages,
  overlayRanges,
  type DiffSegment,
} from './textDiff';

const textArbitrary = fc
  .array(fc.constantFrom('wall', 'door', '1.5', 'é', '😀', '.', ' ', ' ', '\n', '\r\n', '# '), {
    size: 'medium',
  })
  .map(parts => parts.join(''));

function joinSegments(segments: DiffSegment[], omittedKind: DiffSegment['kind']) {
  return segments
    .filter(segment => segment.kind !== omittedKind)
    .map(segment => segment.text)
    .join('');
}

function buildLines(lineCount: number, buildLine: (index: number) => string) {
  return Array.from({ length: lineCount }, (_, index) => buildLine(index)).join('\n');
}

describe('diffWords', () => {
  it('treats a decimal number as one word', () => {
    expect(diffWords('A gap of 1.5 m.', 'A gap of 1.8 m.')).toEqual([
      { kind: 'unchanged', text: 'A gap of' },
      { kind: 'removed', text: ' 1.5' },
      { kind: 'added', text: ' 1.8' },
      { kind: 'unchanged', text: ' m.' },
    ]);
  });

  it('ignores a lone shared word inside a rewritten passage', () => {
    expect(diffWords('big stain on ceiling', 'Water marks on plaster')).toEqual([
      { kind: 'removed', text: 'big stain on ceiling' },
      { kind: 'added', text: 'Water marks on plaster' },
    ]);
  });

  it('shows two long unrelated texts as one replacement', () => {
    const oldText = buildLines(2_000, index => `The wall a${index} was very damp.`);
    const newText = buildLines(2_000, index => `Une porte b${index} est fermée !`);

    expect(diffWords(oldText, newText).map(segment => segment.kind)).toEqual(['removed', 'added']);
  });

  it('finds a word changed in every paragraph of a long text', () => {
    const oldText = buildLines(1_000, index => `In room ${index} I saw a stain on the wall.`);

    const segments = diffWords(oldText, oldText.replaceAll('saw', 'observed'));

    expect(segments.filter(segment => segment.kind === 'added')).toEqual(
      Array(1_000).fill({ kind: 'added', text: ' observed' }),
    );
  });

  it('reproduces both texts', () => {
    const property = fc.property(textArbitrary, textArbitrary, (oldText, newText) => {
      const segments = diffWords(oldText, newText);

      expect([joinSegments(segments, 'added'), joinSegments(segments, 'removed')]).toEqual([
        oldText,
        newText,
      ]);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('overlayRanges', () => {
  it('marks a range across unchanged and added segments', () => {
    expect(overlayRanges(diffWords('Gap 12 mm', 'Gap 12 cm'), [{ start: 4, end: 9 }])).toEqual([
      { kind: 'unchanged', text: 'Gap ', isMarked: false },
      { kind: 'unchanged', text: '12', isMarked: true },
      { kind: 'removed', text: ' mm', isMarked: false },
      { kind: 'added', text: ' cm', isMarked: true },
    ]);
  });
});

describe('listDifferingPassages', () => {
  const BODY = '# Attendance\nI arrived.\n\n# Findings\n## Kitchen\nA stain.\n\n# Closing\nI left.';

  it('returns a changed paragraph with its section heading', () => {
    expect(listDifferingPassages(BODY, BODY.replace('stain', 'crack'))).toEqual([
      { heading: 'Findings', oldText: 'A stain.', newText: 'A crack.' },
    ]);
  });

  it('gives no heading to a passage before the first one', () => {
    expect(listDifferingPassages(BODY, `Urgent.\n\n${BODY}`)).toEqual([
      { heading: null, oldText: '', newText: 'Urgent.' },
    ]);
  });

  it('gives an added section its own heading', () => {
    expect(listDifferingPassages(BODY, `${BODY}\n\n# Annex\nA plan.`)).toMatchObject([
      { heading: 'Annex' },
    ]);
  });

  it('ignores blank lines', () => {
    expect(listDifferingPassages(BODY, `${BODY.replaceAll('\n\n', '\n')}\n`)).toEqual([]);
  });
});

describe('combineTexts', () => {
  it('keeps both versions of a paragraph in place', () => {
    expect(combineTexts('12 mm.\n\nI left.', '15 mm.\n\nI left.')).toBe(
      '12 mm.\n\n15 mm.\n\nI left.',
    );
  });

  it('keeps the paragraphs that each text added', () => {
    expect(combineTexts('Shared.\n\nLast.', 'First.\n\nShared.')).toBe(
      'First.\n\nShared.\n\nLast.',
    );
  });

  it('does not repeat a paragraph that the other text continues', () => {
    expect(combineTexts('A stain.', 'A stain. It is wet.')).toBe('A stain. It is wet.');
  });

  it('loses no line of either text', () => {
    const property = fc.property(textArbitrary, textArbitrary, (firstText, secondText) => {
      const combinedText = combineTexts(firstText, secondText);
      const lines = `${firstText}\n${secondText}`.split('\n');

      expect(lines.filter(line => !combinedText.includes(line.trim()))).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});
