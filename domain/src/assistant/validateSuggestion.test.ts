import type { Language } from '../model/firm';
import { validateSuggestion } from './validateSuggestion';

function validateRewrite(replacedText: string, suggestion: string, language: Language = 'en') {
  const validation = validateSuggestion({
    suggestion,
    sourceText: replacedText,
    replacedText,
    language,
  });
  return {
    unsupported: validation.unsupportedFacts.map(fact => fact.text),
    dropped: validation.droppedFacts.map(fact => fact.text),
  };
}

const NO_FINDINGS = { unsupported: [], dropped: [] };

it.each([
  ['9:02', '09:02'],
  ['9:02', '9\u00a0h\u00a002'],
  ['9h02', '9.02 am'],
  ['14:30', '2:30 p.m.'],
  ['14:00', '14 heures'],
  ['8 January 2027', '08/01/2027'],
  ['8 janvier 2027', 'January 8th, 2027'],
  ['1er août 2027', '2027-08-01'],
  ['8.1.27', '8 Jan. 2027'],
  ['8 January 2027 09:02', 'at 9:02 on 8 January 2027'],
  ['1,5 m', '1.50 metres'],
  ['1 250,50 €', '€1,250.50'],
  ['£1,250', '1250 pounds'],
  ['12m2', '12 m²'],
  ['40x60cm', '40 cm by 60 cm'],
  ['3 cracks', 'three cracks'],
  ['004512 kWh', '4512 kWh'],
  ['Photos 3 to 5', 'photo 3, Photo 4 and photo n° 5'],
  ['a door', '1. One door'],
])('treats "%s" and "%s" as the same facts', (original, rewrite) => {
  expect(validateRewrite(original, rewrite)).toEqual(NO_FINDINGS);
});

it.each([
  ['12 mm', '12 cm'],
  ['1.5 m', '15 m'],
  ['1,250 kg', '1.250 kg'],
  ['£300', '€300'],
  ['-5 °C', '5 °C'],
  ['two', 'three'],
  ['9:02', '9:20'],
  ['9:02 am', '9:02 pm'],
  ['08/01/2027', '1 August 2027'],
  ['Photo 3', 'Photo 4'],
  ['SN4F7K29', 'SN4F7X29'],
])('reports "%s" rewritten as "%s"', (original, rewrite) => {
  expect(validateRewrite(`Noted ${original} here`, `I noted ${rewrite} here`)).toEqual({
    unsupported: [rewrite],
    dropped: [original],
  });
});

it('reads a comma before three digits as decimal in French', () => {
  expect(validateRewrite('1,250 kg', '1,25 kg', 'fr')).toEqual(NO_FINDINGS);
});

it('does not accept a number as support for a photo citation', () => {
  expect(validateRewrite('3 cracks', '3 cracks (Photo 3)').unsupported).toEqual(['Photo 3']);
});

it('reports a year added to a date', () => {
  expect(validateRewrite('8 January', '8 January 2027').unsupported).toEqual(['8 January 2027']);
});

it('lists a dropped fact once', () => {
  expect(validateRewrite('12 mm here, 12 mm there', 'A gap').dropped).toEqual(['12 mm']);
});

it('returns the range of each occurrence in the suggestion', () => {
  const { unsupportedFacts } = validateSuggestion({
    suggestion: 'At 9:02 and 9:02',
    sourceText: '',
    replacedText: '',
    language: 'en',
  });

  expect(unsupportedFacts).toMatchObject([
    { kind: 'time', start: 3, end: 7 },
    { kind: 'time', start: 12, end: 16 },
  ]);
});

it('reports a repeated range of photos in full only once', () => {
  const { unsupported } = validateRewrite('Photo 1', 'Photos 1-3, then again Photos 1-3');

  expect(unsupported).toEqual(['Photo 2', 'Photo 3', 'Photo 2']);
});
