import { timeZoneSchema } from '../validation/values';
import {
  createFirmSchema,
  emailSchema,
  joinFirmSchema,
  newPasswordSchema,
  passwordSchema,
} from './account';

it('ignores letter case and stray spaces in an e-mail address', () => {
  expect(emailSchema.parse(' Olivia@Example.ORG ')).toBe('olivia@example.org');
});

it.each(['abcd2345', ' ABCD 2345\n', 'abcd-2345'])('reads the invite code %j', inviteCode => {
  expect(joinFirmSchema.parse({ inviteCode })).toEqual({ inviteCode: 'ABCD2345' });
});

it('composes the accents of a password and keeps its spaces', () => {
  expect(passwordSchema.parse(' cle\u0301 ')).toBe(' clé ');
});

it('creates a firm in English and UTC by default', () => {
  expect(createFirmSchema.parse({ name: 'Marlow' })).toMatchObject({
    language: 'en',
    timeZone: 'UTC',
  });
});

it.each([
  ['invalidEmail', emailSchema, 'olivia'],
  ['passwordTooShort', newPasswordSchema, '123456789'],
  ['inviteCodeLength', joinFirmSchema, { inviteCode: 'ABC' }],
  ['invalidTimeZone', timeZoneSchema, 'Europe/Nowhere'],
])('reports %s', (expectedKey, schema, input) => {
  expect(schema.safeParse(input).error.issues[0].message).toBe(expectedKey);
});
