import { assistantSettingsSchema, createConfiguredModel } from './assistantSettings';

it('has no default provider', () => {
  expect(createConfiguredModel({ AI_API_KEY: 'key' })).toBeNull();
});

it.each([{ AI_MODEL: 'local' }, { AI_BASE_URL: 'http://model.invalid/v1' }])(
  'rejects the partial settings %j',
  settings => {
    expect(() => createConfiguredModel(settings)).toThrow('must be set together');
  },
);

it.each([
  ['http://localhost:8080/v1', true],
  ['localhost:8080/v1', false],
])('validates AI_BASE_URL %s as %s', (url, expected) => {
  expect(assistantSettingsSchema.safeParse({ AI_BASE_URL: url }).success).toBe(expected);
});
