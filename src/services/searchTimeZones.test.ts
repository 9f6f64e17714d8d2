import { searchTimeZones } from './searchTimeZones';

it.each([
  ['Nouméa', 'Pacific/Noumea'],
  [' los ANG', 'America/Los_Angeles'],
  ['Europe/Paris', 'Europe/Paris'],
  ['marseille', 'Europe/Paris'],
  ['belgium', 'Europe/Brussels'],
])('finds only the zone of %j', (query, expectedName) => {
  expect(searchTimeZones(query)).toMatchObject([{ name: expectedName }]);
});

it('finds nothing for an unknown place', () => {
  expect(searchTimeZones('Atlantis')).toEqual([]);
});
