import type { TextRange } from '../../reports/textAlignment';
import { applyEdits } from '../textEdits';
import {
  createPhonePatterns,
  findCoordinates,
  findEmailAddresses,
  findPhoneNumbers,
} from './contactPatterns';
import { findMentions } from './findMentions';
import { buildInitialsSet, findInitials } from './initials';
import { createSpellingCorrector } from './misspellings';
import { findPlaceholders, formatPlaceholder, type PlaceholderValues } from './placeholders';
import { buildTermIndex, type Entity } from './termIndex';
import { tokenizeText } from './tokens';

/** Redacts the texts of one request, so that a string has the same placeholder in all of them. */
interface Redactor {
  /**
   * Returns `text`, or its `excerpt`, redacted. An excerpt is analysed within the whole text, so
   * that a name or number that it cuts in two is still recognised.
   */
  redactText(text: string, excerpt?: TextRange): string;
  /** Returns the values of all entities, mentioned or not, and of everything redacted so far. */
  getPlaceholderValues(): PlaceholderValues;
}

interface SensitiveRange extends TextRange {
  /** The start of the range's label, to which a counter is appended: "PHONE_" or "CLIENT_V". */
  labelPrefix: string;
}

/** Joins overlapping ranges under the label of the one that starts first, or else is longest. */
function mergeOverlappingRanges(ranges: SensitiveRange[]): SensitiveRange[] {
  const sortedRanges = [...ranges].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const mergedRanges: SensitiveRange[] = [];
  for (const range of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start < previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

function labelRanges(ranges: TextRange[], labelPrefix: string): SensitiveRange[] {
  return ranges.map(range => ({ ...range, labelPrefix }));
}

/**
 * An entity's exact value becomes "[LABEL]" and each other spelling "[LABEL_V1]", "[LABEL_V2]"…,
 * so that every placeholder is restored to the string that it replaced. Text that already looks
 * like a placeholder is replaced too, which keeps it from being restored to something else.
 */
export function createRedactor(entities: Entity[], knownPhoneNumbers: string[]): Redactor {
  const termIndex = buildTermIndex(entities);
  const names = entities
    .filter(({ kind }) => kind === 'name')
    .map(({ value }) => tokenizeText(value));
  const correctSpelling = createSpellingCorrector(names);
  const knownInitials = buildInitialsSet(names);
  const phonePatterns = createPhonePatterns(knownPhoneNumbers);
  const values: PlaceholderValues = {};
  const placeholdersByValue = new Map<string, string>();
  const countsByPrefix = new Map<string, number>();

  function addPlaceholder(label: string, value: string): string {
    const placeholder = formatPlaceholder(label);
    values[placeholder] = value;
    placeholdersByValue.set(value, placeholdersByValue.get(value) ?? placeholder);
    return placeholder;
  }

  function addNumberedPlaceholder(labelPrefix: string, value: string): string {
    const count = (countsByPrefix.get(labelPrefix) ?? 0) + 1;
    countsByPrefix.set(labelPrefix, count);
    return addPlaceholder(`${labelPrefix}${count}`, value);
  }

  function findSensitiveRanges(text: string): SensitiveRange[] {
    const tokens = correctSpelling(tokenizeText(text));
    const mentions = findMentions(text, tokens, termIndex);
    const initials = findInitials(text, tokens, knownInitials, mentions);
    return mergeOverlappingRanges([
      ...labelRanges(findPlaceholders(text), 'LITERAL_'),
      ...labelRanges(findEmailAddresses(text), 'EMAIL_'),
      ...labelRanges(findCoordinates(text), 'COORDINATES_'),
      ...labelRanges(findPhoneNumbers(text, phonePatterns), 'PHONE_'),
      ...[...mentions, ...initials].map(({ start, end, label }) => ({
        start,
        end,
        labelPrefix: label ? `${label}_V` : 'NAME_',
      })),
    ]);
  }

  function redactText(text: string, excerpt = { start: 0, end: text.length }): string {
    const excerptText = text.slice(excerpt.start, excerpt.end);
    const edits = findSensitiveRanges(text)
      .filter(range => range.start < excerpt.end && range.end > excerpt.start)
      .map(range => {
        const start = Math.max(range.start - excerpt.start, 0);
        const end = range.end - excerpt.start;
        const value = excerptText.slice(start, end);
        const placeholder =
          placeholdersByValue.get(value) ?? addNumberedPlaceholder(range.labelPrefix, value);
        return { start, end, text: placeholder };
      });
    return applyEdits(excerptText, edits);
  }

  for (const { label, value } of entities) {
    if (!(formatPlaceholder(label) in values)) {
      addPlaceholder(label, value);
    }
  }
  return { redactText, getPlaceholderValues: () => ({ ...values }) };
}
