import fc from 'fast-check';
import { LANGUAGES } from '../model/firm';
import { MAX_UNIT_VALUE_CENTS } from '../validation/limits';
import { formatMoney } from './money';
import { parseAmount } from './parseAmount';

const PROPERTY_OPTIONS = { seed: 1250, numRuns: 300 };

describe('parseAmount', () => {
  it.each([
    ['1250', 125_000],
    ['1 250,50', 125_050],
    ['1\u202F250,50', 125_050],
    ['1\u00A0250,50\u00A0€', 125_050],
    ['1,250.50', 125_050],
    ['1.250,50', 125_050],
    ['1’250.50', 125_050],
    ['1250,5', 125_050],
    ['1250 €', 125_000],
    ['EUR 1250', 125_000],
    ['1250 Euros', 125_000],
    ['12€50', 1_250],
    ['1,250,000', 125_000_000],
    ['1.250.000', 125_000_000],
    ['1 250', 125_000],
    ['.5', 50],
    ['12.', 1_200],
    [' 0 ', 0],
  ])('reads %j as %i cents', (text, cents) => {
    expect(parseAmount(text, 'EUR')).toEqual({ kind: 'valid', cents });
  });

  it('accepts the pound sign in a firm that uses pounds', () => {
    expect(parseAmount('£1,250.50', 'GBP')).toEqual({ kind: 'valid', cents: 125_050 });
  });

  it.each(['1,250', '1.250', '€1,250'])('returns both readings of %j', text => {
    expect(parseAmount(text, 'EUR')).toEqual({
      kind: 'ambiguous',
      thousandsCents: 125_000,
      decimalCents: 125,
    });
  });

  it('reads blank text as no amount', () => {
    expect(parseAmount(' \u00A0', 'EUR')).toEqual({ kind: 'empty' });
  });

  it.each([
    ['unknown', 'notANumber'],
    ['2k', 'notANumber'],
    ['1e5', 'notANumber'],
    ['100-200', 'notANumber'],
    ['-40', 'negative'],
    ['£40', 'otherCurrency'],
    ['12 50', 'misplacedSeparator'],
    ['1,25,0', 'misplacedSeparator'],
    ['1.250.50', 'misplacedSeparator'],
    ['1250,505', 'tooManyDecimals'],
    ['0,125', 'tooManyDecimals'],
    ['100 000 000,01', 'tooLarge'],
  ])('rejects %j as %s', (text, cause) => {
    expect(parseAmount(text, 'EUR')).toEqual({ kind: 'invalid', cause });
  });

  it('reads back every amount that formatMoney writes', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: MAX_UNIT_VALUE_CENTS }),
      fc.constantFrom('EUR', 'GBP', 'CHF', 'USD', 'CAD', 'MAD'),
      fc.constantFrom(...LANGUAGES),
      (cents, currency, language) => {
        const text = formatMoney({ cents, currency }, language);
        expect(parseAmount(text, currency)).toEqual({ kind: 'valid', cents });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never chooses a reading for one separator followed by three digits', () => {
    const property = fc.property(fc.stringMatching(/^[1-9]\d{0,2}[.,]\d{3}$/), text => {
      expect(parseAmount(text, 'EUR').kind).toBe('ambiguous');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
