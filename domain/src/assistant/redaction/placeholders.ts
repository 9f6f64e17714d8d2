import type { TextRange } from '../../reports/textAlignment';
import { getMatchRange } from '../textEdits';

/** The string that each placeholder, such as "[CLIENT]", replaced. It never leaves the phone. */
export type PlaceholderValues = Record<string, string>;

const KINDS = 'CLIENT|ADDRESS|PERSON|MEMBER|NAME|EMAIL|PHONE|COORDINATES|LITERAL';

/** A model that writes French sometimes translates a label. */
const KINDS_BY_TRANSLATION: Record<string, string> = {
  ADRESSE: 'ADDRESS',
  CLIENTE: 'CLIENT',
  MEMBRE: 'MEMBER',
  NOM: 'NAME',
  PERSONNE: 'PERSON',
};

const ANY_KIND = `(?:${Object.keys(KINDS_BY_TRANSLATION).join('|')}|${KINDS})`;
const ANY_LABEL = `${ANY_KIND}(?:[ \\\\_-]{0,2}V?\\d+){0,2}`;

/** A placeholder as issued, or respelled as in "[Person 1]", "{CLIENT}" and "PERSON_1". */
const PLACEHOLDER = new RegExp(
  `\\[ ?${ANY_LABEL} ?\\]|\\{ ?${ANY_LABEL} ?\\}|${ANY_KIND}(?:_V?\\d+){1,2}`,
  'gi',
);

export function formatPlaceholder(label: string): string {
  return `[${label}]`;
}

/** A lower-case word in brackets is for the officer to fill in: "[address]" can be anyone's. */
function marksMissingFact(placeholder: string): boolean {
  return /^\[[a-z]+\]$/.test(placeholder) && placeholder !== '[client]';
}

/** Returns the ranges of `text` that `restorePlaceholders` would replace. */
export function findPlaceholders(text: string): TextRange[] {
  return Array.from(text.matchAll(PLACEHOLDER))
    .filter(match => !marksMissingFact(match[0]))
    .map(getMatchRange);
}

function parseLabel(placeholder: string): string {
  const parts = placeholder.toUpperCase().match(/V?\d+|[A-UW-Z]+/g) ?? [];
  return parts.map(part => KINDS_BY_TRANSLATION[part] ?? part).join('_');
}

/**
 * Replaces each placeholder in `text` with its value. An invented spelling of a known entity
 * ("[CLIENT_V9]") becomes that entity. An invented entity ("[PERSON_9]") stays in brackets, like
 * any other fact that the officer has to supply.
 */
export function restorePlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(PLACEHOLDER, placeholder => {
    if (marksMissingFact(placeholder)) {
      return placeholder;
    }
    const label = parseLabel(placeholder);
    return (
      values[formatPlaceholder(label)] ??
      values[formatPlaceholder(label.replace(/_V\d+$/, ''))] ??
      formatPlaceholder(label)
    );
  });
}
