import { readConfiguration } from './configuration';

const DATABASE_URL = 'postgres://localhost/jurat';

it.each([undefined, ''])('allows one firm when MAX_FIRM_COUNT is %j', MAX_FIRM_COUNT => {
  expect(readConfiguration({ DATABASE_URL, MAX_FIRM_COUNT }).MAX_FIRM_COUNT).toBe(1);
});

it('reads PORT as a number', () => {
  expect(readConfiguration({ DATABASE_URL, PORT: '8080' }).PORT).toBe(8080);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['MAX_FIRM_COUNT', '0'],
  ['LISTEN_ADDRESS', 'everywhere'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
])('names %s when its value is %j', (name, value) => {
  expect(() => readConfiguration({ DATABASE_URL, [name]: value })).toThrow(name);
});
