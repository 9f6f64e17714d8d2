const METRE = 'm[eè]t(?:re|er)s?';

/** The regular expression source of each unit's spellings. A longer unit precedes its prefix. */
export const UNIT_SPELLINGS = {
  m2: `m[2²]|sq\\.? ?m|square ${METRE}|${METRE} carr[ée]s?`,
  m3: `m[3³]|cubic ${METRE}|${METRE} cubes?`,
  cm2: `cm[2²]|square centi${METRE}|centi${METRE} carr[ée]s?`,
  mm2: 'mm[2²]',
  ft2: 'ft[2²]|sq\\.? ?ft|square f(?:ee|oo)t',
  mm: `mm|milli${METRE}`,
  cm: `cms?|centi${METRE}`,
  km: `kms?|kilo${METRE}`,
  m: `m|${METRE}`,
  in: 'inch(?:es)?|pouces?',
  ft: 'ft|f(?:ee|oo)t',
  yd: 'yds?|yards?',
  mi: 'miles?',
  ha: 'ha|hectares?',
  ml: 'ml|millilit(?:re|er)s?',
  cl: 'cl|centilit(?:re|er)s?',
  l: 'l|lit(?:re|er)s?',
  kg: 'kgs?|kilos?|kilogram(?:me)?s?',
  g: 'g|gram(?:me)?s?',
  t: 't|tonnes?',
  lb: 'lbs?',
  kwh: 'kwh|kilowatt[ -]?(?:hours?|heures?)',
  kw: 'kw|kilowatts?',
  w: 'w|watts?',
  v: 'v|volts?',
  bar: 'bars?',
  db: 'db\\(a\\)|dba?|d[ée]cibels?',
  fahrenheit: '[°º] ?f|degrees? fahrenheit',
  degree: '[°º] ?c|[°º]|degr(?:ee|é|e)s?(?: celsius)?',
  percent: '%|per ?cent|pour ?cent',
  second: 'secs?|seconde?s?',
  minute: 'mins?|mn|minutes?',
  hour: 'h|hrs?|hours?|heures?',
  day: 'days?|jours?',
  week: 'weeks?|semaines?',
  month: 'months?|mois',
  year: 'years?|ans|ann[ée]es?',
  eur: '€|eur|euros?',
  gbp: '£|gbp|pounds?',
  dollar: '\\$|usd|cad|aud|dollars?',
  chf: 'chf',
};

/** English and French number words, by value. */
const NUMBER_WORDS = {
  1: 'one un une',
  2: 'two deux',
  3: 'three trois',
  4: 'four quatre',
  5: 'five cinq',
  6: 'six',
  7: 'seven sept',
  8: 'eight huit',
  9: 'nine neuf',
  10: 'ten dix',
  11: 'eleven onze',
  12: 'twelve douze',
  13: 'thirteen treize',
  14: 'fourteen quatorze',
  15: 'fifteen quinze',
  16: 'sixteen seize',
  17: 'seventeen dix-sept',
  18: 'eighteen dix-huit',
  19: 'nineteen dix-neuf',
  20: 'twenty vingt',
  30: 'thirty trente',
  40: 'forty quarante',
  50: 'fifty cinquante',
  60: 'sixty soixante',
  70: 'seventy soixante-dix',
  80: 'eighty quatre-vingts',
  90: 'ninety quatre-vingt-dix',
};

export const VALUES_BY_NUMBER_WORD = new Map(
  Object.entries(NUMBER_WORDS).flatMap(([value, words]) =>
    words.split(' ').map(word => [word, value] as const),
  ),
);

/** Number words that are also articles, pronouns or other words of the language. */
export const AMBIGUOUS_NUMBER_WORDS = {
  en: ['one', 'un', 'une', 'neuf', 'seize', 'sept'],
  fr: ['one', 'un', 'une', 'neuf', 'four'],
};
