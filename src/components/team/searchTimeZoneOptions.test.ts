import { searchTimeZoneOptions } from './searchTimeZoneOptions';

it.each([
  ['en', 'Europe / Brussels', 'Belgium'],
  ['fr', 'Europe / Bruxelles', 'Belgique'],
])('names a zone and its country in %s', (language, title, description) => {
  expect(searchTimeZoneOptions('charleroi', language)).toEqual([
    { value: 'Europe/Brussels', title, description },
  ]);
});

it.each([
  ['Londres ', 'Europe/London'],
  ['suisse', 'Europe/Zurich'],
  ['nouvelle caledonie', 'Pacific/Noumea'],
  ["cote d'ivoire", 'Africa/Abidjan'],
])('finds a zone by the French name %j', (query, expectedValue) => {
  expect(searchTimeZoneOptions(query, 'fr')).toMatchObject([{ value: expectedValue }]);
});
