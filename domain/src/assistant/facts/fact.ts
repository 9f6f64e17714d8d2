import type { TextRange } from '../../reports/textAlignment';

/** A checkable detail of a text. */
export interface Fact extends TextRange {
  kind: 'number' | 'date' | 'time' | 'photo';
  /** The fact as it is shown in a list, such as "12 mm" or "Photo 3". */
  text: string;
  /** Equal for all spellings of one fact. */
  key: string;
  /** The keys of less precise facts that follow from this one, such as a date without its year. */
  impliedKeys: string[];
  /** Set for a word that is not always a number ("one", "neuf"), which is never reported. */
  isAmbiguous?: boolean;
}

/** Regular expression sources for word boundaries; `\b` treats an accented letter as one. */
export const WORD_START = '(?<![a-zà-öø-ÿ\\d])';
export const WORD_END = '(?![a-zà-öø-ÿ\\d])';
