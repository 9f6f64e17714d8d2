import { MAX_UNIT_VALUE_CENTS } from '../validation/limits';

export type InvalidAmountCause =
  | 'notANumber'
  | 'negative'
  | 'otherCurrency'
  | 'misplacedSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

type ParsedAmount =
  | { kind: 'empty' }
  | { kind: 'valid'; cents: number }
  | { kind: 'ambiguous'; thousandsCents: number; decimalCents: number }
  | { kind: 'invalid'; cause: InvalidAmountCause };

/** What people type for a currency besides its ISO 4217 code, in lower case. */
const CURRENCY_ALIASES: Record<string, string[]> = {
  EUR: ['€', 'euro', 'euros'],
  GBP: ['£', '£gb', 'pound', 'pounds', 'livre', 'livres'],
  CHF: ['fr', 'franc', 'francs'],
  USD: ['$', 'us$', '$us', 'dollar', 'dollars'],
  CAD: ['$', 'ca$', '$ca', 'dollar', 'dollars'],
  AUD: ['$', 'a$', '$au', 'dollar', 'dollars'],
  NZD: ['$', 'nz$', '$nz', 'dollar', 'dollars'],
};

/** The span from the first digit to the last, with a decimal separator at either end. */
const NUMBER = /[.,]?\d(?:.*\d)?[.,]?/;
/** "12€50", in which the symbol is the decimal separator. */
const INFIX_EURO_SIGN = /(\d) ?€ ?(\d{2})$/;
/** One separator followed by three digits marks either thousands or decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBERS = [
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

function rejectAmount(cause: InvalidAmountCause): ParsedAmount {
  return { kind: 'invalid', cause };
}

function isCurrencyName(text: string, currency: string): boolean {
  return [currency.toLowerCase(), ...(CURRENCY_ALIASES[currency] ?? [])].includes(text);
}

function parseNumber(numberText: string): ParsedAmount {
  if (/[^\d.,'’ ]/.test(numberText)) {
    return rejectAmount('notANumber');
  }
  if (AMBIGUOUS_NUMBER.test(numberText)) {
    const digits = Number(numberText.replace(/\D/, ''));
    return {
      kind: 'ambiguous',
      thousandsCents: digits * 100,
      decimalCents: Math.round(digits / 10),
    };
  }
  const match = [UNGROUPED_NUMBER, ...GROUPED_NUMBERS]
    .map(pattern => pattern.exec(numberText))
    .find(Boolean);
  if (!match) {
    return rejectAmount('misplacedSeparator');
  }
  const [, integerPart = '', decimals = ''] = match;
  if (decimals.length > 2) {
    return rejectAmount('tooManyDecimals');
  }
  const cents = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents > MAX_UNIT_VALUE_CENTS ? rejectAmount('tooLarge') : { kind: 'valid', cents };
}

/** Reads an amount of `currency` typed in the English, French or Swiss convention. */
export function parseAmount(typedText: string, currency: string): ParsedAmount {
  const text = typedText.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
  if (text === '') {
    return { kind: 'empty' };
  }
  const amountText = text.replace(INFIX_EURO_SIGN, '$1,$2€');
  const numberText = NUMBER.exec(amountText)?.[0];
  if (numberText === undefined) {
    return rejectAmount('notANumber');
  }
  if (/^\D*[-−–]/.test(amountText)) {
    return rejectAmount('negative');
  }
  const unit = amountText.replace(numberText, '').trim();
  if (unit === '' || isCurrencyName(unit, currency)) {
    return parseNumber(numberText);
  }
  const isOtherCurrency = Object.keys(CURRENCY_ALIASES).some(code => isCurrencyName(unit, code));
  return rejectAmount(isOtherCurrency ? 'otherCurrency' : 'notANumber');
}
