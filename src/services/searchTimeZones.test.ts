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

it('lists the zones that match by name first', () => {
  expect(searchTimeZones('par').slice(0, 2)).toMatchObject([
    { name: 'America/Paramaribo' },
    { name: 'Europe/Paris' },
  ]);
});

it('finds nothing for an unknown place', () => {
  expect(searchTimeZones('Atlantis')).toEqual([]);
});
