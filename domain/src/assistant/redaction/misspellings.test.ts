import { restorePlaceholders } from './placeholders';
import { createRedactor } from './redactor';

function createClientRedactor(value) {
  return createRedactor([{ label: 'CLIENT', kind: 'name', value }], []);
}

it.each([
  ['Hélène Lefèvre', 'la voiture de lefebvre', 'la voiture de [NAME_1]'],
  ['Jane Okafor', 'outside with okafro', 'outside with [NAME_1]'],
  ['Jane Okafor', 'OKAFRO LET ME IN', '[NAME_1] LET ME IN'],
  ['Ian McLeod', 'a van owned by macleod', 'a van owned by [NAME_1]'],
  ['Ian Macleod', 'McLeod left', '[NAME_1] left'],
  ['Luc Dupont', 'Dupond ouvre la porte', '[NAME_1] ouvre la porte'],
  ['John Smith', 'spoke to smyth', 'spoke to [NAME_1]'],
  ['John Smith', 'jon smith opened', '[NAME_1] opened'],
  ['Ali Khan', 'I saw Kahn', 'I saw [NAME_1]'],
  ['Catherine Roy', 'Katherine opened', '[NAME_1] opened'],
  ['Mohammed Benali', 'I saw Muhammad', 'I saw [NAME_1]'],
  ['Sarah Browne', 'mrs brown opened', 'mrs [NAME_1] opened'],
  ['Sarah Browne', 'Sarah Brown opened', '[NAME_1] opened'],
  ['Luc Durand', 'M. Durant ouvre', 'M. [NAME_1] ouvre'],
])('redacts a misspelling of %s: %s', (name, text, expected) => {
  expect(createClientRedactor(name).redactText(text)).toBe(expected);
});

it.each([
  ['Luc Durand', 'Durant la visite'],
  ['Charles Moreau', 'Un morceau manque. Charges impayées.'],
  ['Simon Martin', 'Le matin, absent. Sinon demain.'],
  ['Dana Whitlock', 'Dans la cave'],
  ['Tom Parker', 'Parked outside, by a marker'],
  ['Walter Wright', 'He showed me water on the right'],
  ['Jane Woods', 'Goods seen in June in Church Lane'],
  ['Paul Fisher', 'Pail found where he fished'],
])('keeps ordinary words that resemble %s: %s', (name, text) => {
  expect(createClientRedactor(name).redactText(text)).toBe(text);
});

it('keeps a verb that resembles the surname after the given name', () => {
  expect(createClientRedactor('Tom Parker').redactText('Tom parked')).toBe('[CLIENT_V1] parked');
});

it('does not attribute a similar name to the recorded person', () => {
  const { redactText } = createClientRedactor('Louis Martin');

  expect(redactText('Louis Martin et Louise Martin')).toBe('[CLIENT] et [NAME_1]');
});

it('keeps the labels of two recorded people with similar names', () => {
  const { redactText } = createRedactor(
    [
      { label: 'CLIENT', kind: 'name', value: 'Luc Dupont' },
      { label: 'PERSON_1', kind: 'name', value: 'Léa Dupond' },
    ],
    [],
  );

  expect(redactText('Dupont et Dupond')).toBe('[CLIENT_V1] et [PERSON_1_V1]');
});

it('restores a misspelling as it was typed', () => {
  const { redactText, getPlaceholderValues } = createClientRedactor('Jane Okafor');

  expect(restorePlaceholders(redactText('Jane Okafro'), getPlaceholderValues())).toBe(
    'Jane Okafro',
  );
});
