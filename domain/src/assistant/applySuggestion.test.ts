import fc from 'fast-check';
import { applySuggestion } from './applySuggestion';

const BODY = 'I arrived.\n\nwall is wet\n\nI left.';
const REPHRASE = {
  bodyAtRequest: BODY,
  selection: { start: 12, end: 23 },
  suggestion: 'The wall was wet.',
};
const REWRITE = {
  bodyAtRequest: BODY,
  selection: null,
  suggestion: 'I arrived.\n\nThe wall was wet.\n\nI left.',
};

describe.each([
  ['a selection', REPHRASE],
  ['the whole body', REWRITE],
])('a suggestion for %s', (_scope, input) => {
  it('replaces text that has not changed', () => {
    expect(applySuggestion({ ...input, currentBody: BODY })).toEqual({
      body: 'I arrived.\n\nThe wall was wet.\n\nI left.',
      outcome: 'replaced',
    });
  });

  it('merges with text typed before and after it', () => {
    const currentBody = 'I arrived at 9:02.\n\nwall is wet\n\nI left.\n\nIt rained.';

    expect(applySuggestion({ ...input, currentBody })).toEqual({
      body: 'I arrived at 9:02.\n\nThe wall was wet.\n\nI left.\n\nIt rained.',
      outcome: 'merged',
    });
  });

  it('keeps text typed over any range', () => {
    const property = fc.property(fc.nat(BODY.length), fc.nat(12), (offset, deletedCount) => {
      const currentBody = `${BODY.slice(0, offset)}TYPED${BODY.slice(offset + deletedCount)}`;

      expect(applySuggestion({ ...input, currentBody }).body).toContain('TYPED');
    });

    fc.assert(property, { seed: 1 });
  });
});

it('inserts a rephrasing after the paragraph that was edited', () => {
  const currentBody = 'I arrived early.\n\nwall is very wet\n\nI left.';

  expect(applySuggestion({ ...REPHRASE, currentBody })).toEqual({
    body: 'I arrived early.\n\nwall is very wet\n\nThe wall was wet.\n\nI left.',
    outcome: 'inserted',
  });
});

it('appends a draft to text typed into a body that was empty', () => {
  const input = { bodyAtRequest: '', selection: null, suggestion: 'Draft', currentBody: 'Typed' };

  expect(applySuggestion(input)).toEqual({ body: 'Typed\n\nDraft', outcome: 'inserted' });
});

it('replaces the selected occurrence of repeated text', () => {
  const { body } = applySuggestion({
    bodyAtRequest: 'no answer\nno answer',
    selection: { start: 10, end: 19 },
    suggestion: 'Nobody answered.',
    currentBody: 'Monday\nno answer\nno answer',
  });

  expect(body).toBe('Monday\nno answer\nNobody answered.');
});
