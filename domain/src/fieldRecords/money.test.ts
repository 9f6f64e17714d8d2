import { formatMoney } from './money';

describe('formatMoney', () => {
  it.each([
    ['GBP', 'en', '£1,250.50'],
    ['EUR', 'fr', '1\u202F250,50\u00A0€'],
    ['JPY', 'en', '¥1,250.50'],
  ])('formats %s in %s as %j', (currency, language, expected) => {
    expect(formatMoney({ cents: 125_050, currency }, language)).toBe(expected);
  });
});
