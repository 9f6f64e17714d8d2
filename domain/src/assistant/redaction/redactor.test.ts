import { restorePlaceholders } from './placeholders';
import { createRedactor } from './redactor';

function createClientRedactor(value = 'Jane Okafor') {
  return createRedactor([{ label: 'CLIENT', kind: 'name', value }], []);
}

function redactAddress(value: string, text: string) {
  return createRedactor([{ label: 'ADDRESS', kind: 'address', value }], []).redactText(text);
}

describe('names', () => {
  it('gives the exact name the plain placeholder', () => {
    expect(createClientRedactor().redactText('For Jane Okafor.')).toBe('For [CLIENT].');
  });

  it.each([
    ['Jane Okafor', 'JANE OKAFOR'],
    ['Jane Okafor', 'okafor'],
    ['Jane Okafor', 'Jane'],
    ['Jane Okafor', 'OKAFOR, Jane'],
    ['Jane Okafor', 'Okafors'],
    ['Jane Okafor', 'Jane\r\n  Okafor'],
    ['Hélène Lefèvre', 'helene lefevre'],
    ['Hélène Lefèvre', 'Hélène Lefèvre'.normalize('NFD')],
    ['Søren Lebœuf', 'Soren Leboeuf'],
    ['Jean-Luc Da Silva', 'Jean Luc da Silva'],
    ['Ann Lloyd-Hughes', 'Lloyd–Hughes'],
    ["Sean O'Brien", 'O’Brien'],
    ["Sean O'Brien", 'OBrien'],
    ['Yann Le Gall', 'Legall'],
    ['Harbourside Lettings Ltd', 'Harbourside Lettings'],
    ['Harbourside Lettings Ltd', 'harbourside lettings limited'],
    ['SARL Batimax', 'BATIMAX'],
    ['B&Q plc', 'B & Q'],
    ['A.B.C. Holdings', 'ABC'],
    ['Property Services Ltd', 'Property Services'],
    ['Иван Петров', 'петров'],
    ['Rose Wall', 'rose wall'],
    ['Sarah Brown', 'Browns'],
    ['Joanne McAllister', 'mc allister'],
    ['王小明', '王'],
  ])('redacts %s typed as %j', (name, spelling) => {
    expect(createClientRedactor(name).redactText(`For ${spelling}.`)).toBe('For [CLIENT_V1].');
  });

  it.each([
    ['Tom Wall', 'mr wall let me in', 'mr [CLIENT_V1] let me in'],
    ['Tom Wall', 'I spoke to Wall by the wall', 'I spoke to [CLIENT_V1] by the wall'],
    ['Tom Wall', 'spoke to wall re damage to wall', 'spoke to [CLIENT_V1] re damage to wall'],
    ['Tom Wall', 'Wall opened the door', '[CLIENT_V1] opened the door'],
    ['Tom Wall', 'wall said it leaks', '[CLIENT_V1] said it leaks'],
    ['Tom Wall', 'wall opened the door', '[CLIENT_V1] opened the door'],
    ['Tom Wall', 'Wall left at 10', '[CLIENT_V1] left at 10'],
    ['Tom Wall', "knocked, wall wasn't home", "knocked, [CLIENT_V1] wasn't home"],
    ['Tom Wall', 'call from wall re leak from wall', 'call from [CLIENT_V1] re leak from wall'],
    ['Anne Petit', "petit m'ouvre la porte", "[CLIENT_V1] m'ouvre la porte"],
    ['Anne Petit', 'en présence de petit', 'en présence de [CLIENT_V1]'],
    ['Anne Petit', 'chez petit, un petit trou', 'chez [CLIENT_V1], un petit trou'],
    ['Anne Petit', 'M. PETIT est là', 'M. [CLIENT_V1] est là'],
    ['Anne Petit', 'Mme Petit, cuisine', 'Mme [CLIENT_V1], cuisine'],
    ['Tess May', 'Rang Mrs May 3 times', 'Rang Mrs [CLIENT_V1] 3 times'],
  ])('redacts the common word of %s where it is a name: %s', (name, text, expected) => {
    expect(createClientRedactor(name).redactText(text)).toBe(expected);
  });

  it.each([
    ['Mr Wall', 'A crack in the wall, under the wallpaper'],
    ['Mr Wall', 'Wall is damp. Wall behind the sofa.'],
    ['Mr Wall', 'THE WALL IS DAMP'],
    ['Mr Wall', 'a 3 m wall'],
    ['Mr Wall', 'wall is damp, wall 2m high, party wall shows mould on wall'],
    ['Sarah Brown', 'brown stain on ceiling, water is brown'],
    ['Will Okafor', 'no answer, will return tomorrow'],
    ['Mme Petit', 'Je constate un petit trou. Petit trou au plafond.'],
    ['M. Le Petit', 'le petit salon'],
    ['SCI Les Trois Chênes', 'les trois marches'],
    ['Luc Laporte', 'Je frappe à la porte'],
    ['Tess May', 'On 8 May 2027 it may rain'],
    ['Harbourside Property Services Ltd', 'Service at the property'],
  ])('keeps ordinary words when the client is %s: %s', (name, text) => {
    expect(createClientRedactor(name).redactText(text)).toBe(text);
  });

  it('redacts a Chinese name that no space delimits', () => {
    expect(createClientRedactor('王小明').redactText('见到王小明了')).toBe('见到[CLIENT]了');
  });

  it('attributes a shared surname to neither person', () => {
    const { redactText } = createRedactor(
      [
        { label: 'CLIENT', kind: 'name', value: 'Jane Okafor' },
        { label: 'PERSON_1', kind: 'name', value: 'Tom Okafor' },
      ],
      [],
    );

    expect(redactText('Tom Okafor and Mrs Okafor')).toBe('[PERSON_1] and Mrs [NAME_1]');
  });
});

describe('addresses', () => {
  const BRITISH_ADDRESS = 'Flat 2, 14 Mill Road\nLeeds LS1 4AB';
  const FRENCH_ADDRESS = '12 bis boulevard Saint-Étienne, 75011 Paris';

  it.each([
    [BRITISH_ADDRESS, 'flat 2 14 mill road, leeds, ls14ab'],
    [BRITISH_ADDRESS, '14 Mill Rd'],
    [BRITISH_ADDRESS, 'mill road'],
    [BRITISH_ADDRESS, 'LS1 4AB'],
    [BRITISH_ADDRESS, 'ls14ab'],
    ['3 High St', '3 High\nStreet'],
    ['5 Park Lane, York', '5 park ln'],
    [FRENCH_ADDRESS, '12bis, bd St Etienne'],
    [FRENCH_ADDRESS, '75011'],
    [FRENCH_ADDRESS, '75 011'],
    ['12 rue du Général-de-Gaulle, Brest', '12 r. du gal de gaulle'],
    ['4 avenue Foch', '4 av. Foch'],
    ['2 rue du 8 Mai 1945, Lyon', 'rue du 8 mai 1945'],
  ])('redacts %j typed as %j', (address, spelling) => {
    expect(redactAddress(address, `At ${spelling}.`)).toBe('At [ADDRESS_V1].');
  });

  it.each([
    [BRITISH_ADDRESS, 'The flat has 2 doors, 14 m from the road'],
    ['3 Church Lane', 'church bells audible'],
    [FRENCH_ADDRESS, 'Compteur : 75011 kWh'],
    ['2 rue du 8 Mai 1945, Lyon', 'Le 8 mai 2027, dans la rue'],
  ])('keeps text that only resembles %j: %s', (address, text) => {
    expect(redactAddress(address, text)).toBe(text);
  });
});

describe('contact details and coordinates', () => {
  it.each([
    'jane.okafor+flat@example.co.uk',
    'Hélène@société.example',
    'jo @example.org',
    'jo@example,org',
    'jo@example',
  ])('redacts %s', email => {
    expect(createClientRedactor().redactText(`Write to ${email}.`)).toBe('Write to [EMAIL_1].');
  });

  it.each([
    '06 12 34 56 78',
    '06.12.34.56.78',
    '0612345678',
    '+33 (0)6 12 34 56 78',
    '0033612345678',
    '07700 900123',
    '(020) 7946 0958',
    '+44 20 7946 0958',
    '+32 470 12 34 56',
    '0470 12 34 56',
    '(514) 555-0199',
    '07700  900123',
    '44 7700 900123',
    '06 123 456 78',
    '33 6 12 34 56 78',
  ])('redacts the phone number %s', phoneNumber => {
    expect(createClientRedactor().redactText(`Call ${phoneNumber}.`)).toBe('Call [PHONE_1].');
  });

  it('redacts a labelled phone number in any grouping', () => {
    expect(createClientRedactor().redactText('Tel: 7700 900123')).toBe('Tel: [PHONE_1]');
  });

  it('redacts a known phone number in any grouping', () => {
    expect(createRedactor([], ['496 0100']).redactText('Call 49-60-100.')).toBe('Call [PHONE_1].');
  });

  it.each([
    '48.85661, 2.35222',
    '51.5074,-0.1278',
    '48,8566 ; 2,3522',
    '48.857° N, 2.352° E',
    '48°51\'24"N 2°21\'08"E',
    '48° 51’ 24” N, 2° 21’ 08” O',
    'GPS: 48.85, 2.35',
    'lat 48.857',
    '53.003, -2.179',
  ])('redacts the coordinates %s', coordinates => {
    expect(createClientRedactor().redactText(`At ${coordinates}.`)).toBe('At [COORDINATES_1].');
  });

  it.each([
    '08.01.2027 09:02',
    '08-01-2027 09 h 02',
    '08/01/2027 0902',
    '09.15-10.30',
    '2.35, 1.20 and 0.85 m, long 2.35 m',
    '1 250 000,50 €',
    'Meter reading: 0123456789',
    '0012345678 kWh',
  ])('keeps %s', text => {
    expect(createClientRedactor().redactText(text)).toBe(text);
  });

  it('redacts the part of a phone number that an excerpt contains', () => {
    const excerpt = { start: 0, end: 13 };

    expect(createClientRedactor().redactText('Call 06 12 34 56 78', excerpt)).toBe(
      'Call [PHONE_1]',
    );
  });
});

describe('restorePlaceholders', () => {
  const VALUES = { '[CLIENT]': 'A$&B Ltd', '[ADDRESS]': '14 Mill Road', '[PERSON_1]': 'Tom' };

  it('gives a spelling the same placeholder in every text', () => {
    const { redactText } = createClientRedactor();

    const texts = [redactText('okafor'), redactText('OKAFOR'), redactText('okafor')];

    expect(texts).toEqual(['[CLIENT_V1]', '[CLIENT_V2]', '[CLIENT_V1]']);
  });

  it('preserves text that already looks like a placeholder', () => {
    const { redactText, getPlaceholderValues } = createClientRedactor();
    const text = 'The form reads [CLIENT] and [Client v1], not Okafor.';

    expect(restorePlaceholders(redactText(text), getPlaceholderValues())).toBe(text);
  });

  it.each([
    ['[Client]', 'A$&B Ltd'],
    ['{CLIENT}', 'A$&B Ltd'],
    ['[CLIENT_V9]', 'A$&B Ltd'],
    ['[ADRESSE]', '14 Mill Road'],
    ['[ person 1 ]', 'Tom'],
    ['[PERSON\\_1]', 'Tom'],
    ['PERSON_1', 'Tom'],
  ])('restores the respelled placeholder %s', (placeholder, expected) => {
    expect(restorePlaceholders(placeholder, VALUES)).toBe(expected);
  });

  it.each(['[PERSON_9]', '[address]', '[time of departure]'])('leaves %s unresolved', text => {
    expect(restorePlaceholders(text, VALUES)).toBe(text);
  });
});
