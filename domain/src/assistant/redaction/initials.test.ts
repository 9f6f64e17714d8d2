import { createRedactor } from './redactor';

function redactClient(value, text) {
  return createRedactor([{ label: 'CLIENT', kind: 'name', value }], []).redactText(text);
}

it.each([
  ['Jean-Pierre Dupont', 'J.-P. D.'],
  ['Jean-Pierre Dupont', 'J-P D'],
  ['Jean-Pierre Dupont', 'JPD'],
  ['Jean-Pierre Dupont', 'j.p.d.'],
  ['Jean-Pierre Dupont', 'J.-P.'],
  ['Jean-Pierre Dupont', 'J.D.'],
  ['DUPONT Jean-Pierre', 'J.-P. D.'],
  ['Mrs Jane Okafor', 'JO'],
  ['Émile de Vries', 'É. V.'],
  ['Émile de Vries', 'EDV'],
  ["Sean O'Brien", "S. O'B."],
])('redacts the initials of %s typed as %s', (name, initials) => {
  expect(redactClient(name, `Then ${initials} opened`)).toBe('Then [NAME_1] opened');
});

it.each([
  ['Jane Okafor', 'J. Okafor'],
  ['Jean-Pierre Dupont', 'JP Dupont'],
  ['Anne Dupont', 'A. Dupont'],
])('redacts initials together with the surname of %s: %s', (name, text) => {
  expect(redactClient(name, text)).toBe('[CLIENT_V1]');
});

it.each([
  ['Anne Dupont', 'Mme D. ouvre', 'Mme [NAME_1] ouvre'],
  ['Tom Vance', 'Mr TV opened', 'Mr [NAME_1] opened'],
])('redacts ambiguous initials of %s after a title: %s', (name, text, expected) => {
  expect(redactClient(name, text)).toBe(expected);
});

it('redacts initials with no vowel in upper-case text', () => {
  expect(redactClient('Jean-Pierre Dupont', 'JPD ABSENT')).toBe('[NAME_1] ABSENT');
});

it('keeps a full stop that ends the sentence', () => {
  expect(redactClient('Jane Okafor', 'Met J.O. A tap leaks.')).toBe('Met [NAME_1]. A tap leaks.');
});

it('keeps "M." before a surname as a title', () => {
  expect(redactClient('Marc Dupont', 'M. Dupont')).toBe('M. [CLIENT_V1]');
});

it.each([
  ['Tom Vance', 'One TV on the wall'],
  ['Paul Vidal', 'Le P.V. est signé'],
  ['Anne Martin', 'At 9 a.m. or 10 AM'],
  ['Anne Simon', 'Cave : R.A.S.'],
  ['Anne Lefèvre', "Bâtiment A. L'occupant est absent"],
  ['Jean Dupont', 'Serial JD-4471 or 12JD'],
  ['Jean Dupont', 'Porte D, escalier J'],
  ['Ian Taylor', 'It is damp. IT IS COLD'],
  ['Nina Okafor', 'There was NO answer'],
])('keeps letters that only resemble the initials of %s: %s', (name, text) => {
  expect(redactClient(name, text)).toBe(text);
});
