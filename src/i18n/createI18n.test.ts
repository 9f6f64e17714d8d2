const CONSTRUCTORS_MISSING_ON_HERMES = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Locale',
];

beforeAll(() => {
  CONSTRUCTORS_MISSING_ON_HERMES.forEach(name => Reflect.deleteProperty(Intl, name));
});

it.each([
  ['en', 0, '0 photos'],
  ['en', 1, '1 photo'],
  ['fr', 0, '0 photo'],
  ['fr', 2, '2 photos'],
] as const)(
  "applies %s plural rules to %d with Hermes's Intl",
  async (language, count, expected) => {
    const { createI18n } = await import('./createI18n');

    expect(createI18n(language).t('photoCount', { count })).toBe(expected);
  },
);
