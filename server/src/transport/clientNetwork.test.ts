import { getClientNetwork } from './clientNetwork';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::'],
  ['fe80::1%br-lan.2', 'fe80::'],
])('counts %s as %s', (ip, expectedNetwork) => {
  expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
