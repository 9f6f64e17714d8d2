import type { Language, Letterhead } from '../model/firm';

export type ReportLocale = Pick<Letterhead, 'language' | 'timeZone'>;

const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
const LIST_CONJUNCTIONS: Record<Language, string> = { en: 'and', fr: 'et' };
const RANGE_PREPOSITIONS: Record<Language, string> = { en: 'to', fr: 'à' };
const MIN_RANGE_LENGTH = 3;

/** "1 March 2026", "1er mars 2026". */
export function formatReportDate(timestamp: string, { language, timeZone }: ReportLocale): string {
  const date = new Date(timestamp).toLocaleDateString(DATE_LOCALES[language], {
    timeZone,
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return language === 'fr' ? date.replace(/^1\b/, '1er') : date;
}

/** "09:05", "9 h 05". */
export function formatReportTime(timestamp: string, { language, timeZone }: ReportLocale): string {
  const time = new Date(timestamp).toLocaleTimeString(DATE_LOCALES.en, {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return language === 'fr' ? time.replace(/^0/, '').replace(':', '\u00A0h\u00A0') : time;
}

/** "A, B and C". */
export function formatList(items: string[], language: Language): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} ${LIST_CONJUNCTIONS[language]} ${items.at(-1)}`;
}

/** "3 to 5, 9 and 7". The order is kept, because the sentence around it may depend on it. */
export function formatPhotoNumbers(photoNumbers: number[], language: Language): string {
  const runs: number[][] = [];
  for (const photoNumber of photoNumbers) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === photoNumber - 1) {
      lastRun.push(photoNumber);
    } else {
      runs.push([photoNumber]);
    }
  }
  const items = runs.flatMap(run =>
    run.length < MIN_RANGE_LENGTH
      ? run.map(String)
      : `${run[0]} ${RANGE_PREPOSITIONS[language]} ${run.at(-1)}`,
  );
  return formatList(items, language);
}

/** "Photo 3", "Photos 3 to 5 and 9". */
export function formatPhotoCitation(photoNumbers: number[], language: Language): string {
  const keyword = photoNumbers.length > 1 ? 'Photos' : 'Photo';
  return `${keyword} ${formatPhotoNumbers(photoNumbers, language)}`;
}

/** Joins the lines of an address or a description with commas. */
export function joinLines(text: string): string {
  return text.replace(/([.,;:!?])?\s*\n\s*/g, (_lineBreak, punctuation = ',') => `${punctuation} `);
}
