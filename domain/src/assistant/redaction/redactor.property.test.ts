import fc from 'fast-check';
import { foldText } from '../../text/foldText';
import { restorePlaceholders } from './placeholders';
import { createRedactor } from './redactor';

const PARAMETERS = { seed: 20270108, numRuns: 300 };

const surnameArbitrary = fc
  .array(fc.constantFrom('zé', 'kwa', 'brø', 'çu', 'xi', 'vœ'), { minLength: 2, maxLength: 4 })
  .map(syllables => `Q${syllables.join('')}`);

const respellingArbitrary = fc.constantFrom(
  (text: string) => text.toUpperCase(),
  (text: string) => text.toLowerCase(),
  (text: string) => text.normalize('NFD'),
  foldText,
);

const separatorArbitrary = fc.constantFrom(' ', '\n', ', ', '-', '’', '\u00a0', '(', '/', '_');

const FRAGMENTS =
  'Tom Wall|wall|WALL|Wal|T.W.|T. |Mr |14 Mill Rd|[CLIENT]|[CLIENT_V1]|[LITERAL_1]|[address]|PERSON_1|{Phone 1}|[|]|_|06 12 34 56 78|tom@example.org|48.85661, 2.35222| |\n'.split(
    '|',
  );

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 3 })))
  .map(fragments => fragments.join(''));

const readingArbitrary = fc.oneof(
  fc
    .date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
    .map(date => date.toISOString().replace(/(\d+)-(\d+)-(\d+)T(\d+:\d+).*/, '$3.$2.$1 $4')),
  fc.nat().map(value => `${String(value).padStart(10, '0')} kWh`),
  fc
    .tuple(fc.nat(9999), fc.nat(9999))
    .map(([width, height]) => `${width / 100}, ${height / 100} m`),
);

function createCaseRedactor(clientName: string) {
  return createRedactor(
    [
      { label: 'CLIENT', kind: 'name', value: clientName },
      { label: 'ADDRESS', kind: 'address', value: '14 Mill Road' },
    ],
    [],
  );
}

it('restores any redacted text exactly', () => {
  const property = fc.property(textArbitrary, text => {
    const { redactText, getPlaceholderValues } = createCaseRedactor('Tom Wall');

    expect(restorePlaceholders(redactText(text), getPlaceholderValues())).toBe(text);
  });

  fc.assert(property, PARAMETERS);
});

it('removes a surname in any spelling and any surrounding text', () => {
  const property = fc.property(
    surnameArbitrary,
    respellingArbitrary,
    separatorArbitrary,
    textArbitrary,
    (surname, respell, separator, text) => {
      const { redactText } = createCaseRedactor(`Anne ${surname}`);

      const redactedText = redactText([text, respell(surname), text].join(separator));

      expect(foldText(redactedText)).not.toContain(foldText(surname));
    },
  );

  fc.assert(property, PARAMETERS);
});

it('keeps any date, meter reading or measurement', () => {
  const property = fc.property(readingArbitrary, reading => {
    expect(createCaseRedactor('Tom Wall').redactText(reading)).toBe(reading);
  });

  fc.assert(property, PARAMETERS);
});
