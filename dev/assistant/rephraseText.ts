import type { Language } from '@jurat/domain/model/firm';
import { joinSentences } from '@jurat/domain/reports/template/prose';

/** Field shorthand and informal wording, with the formal wording that replaces it. */
const REPLACEMENTS: Record<Language, [RegExp, string][]> = {
  en: [
    [/(?:\bapprox\.? |\babt |\babout |\baround |~ ?)(?=\d)/gi, 'approximately '],
    [/\bw\/o /gi, 'without '],
    [/\bw\/ /gi, 'with '],
    [/ & /g, ' and '],
    [/\b(could|did|does|was|were|is|would|has|had)n['’]t\b/gi, '$1 not'],
    [/\bI (?:saw|noticed|spotted|could see)\b/g, 'I observed'],
    [/\bI (?:went to|turned up at)\b/g, 'I attended at'],
    [/\blooked at\b/g, 'examined'],
    [/\b(?:says|said|told me)(?: that)?(?= [a-z])/g, 'stated that'],
    [/\b(?:lots|a lot) of\b/gi, 'a large amount of'],
    [/\bbig\b/gi, 'large'],
    [/^there(?: is| are| was| were|['’]s) (?!no (?:answer|reply)|nobody|no one)/i, 'I observed '],
  ],
  fr: [
    [/(?:\benv\.? |~ ?)(?=\d)/gi, 'environ '],
    [/\bsdb\b/gi, 'salle de bains'],
    [/\brdc\b/gi, 'rez-de-chaussée'],
    [/\bappt\b/gi, 'appartement'],
    [/\bBAL\b/g, 'boîte aux lettres'],
    [/ & /g, ' et '],
    [/\b(?:j['’]ai vu|je vois|on voit|je remarque)\b/gi, 'je constate'],
    [/\b(?:m['’]a dit|me dit|dit) (?=qu)/g, 'me déclare '],
    [/^il y a(?:vait)? (?=une? )/i, 'je constate la présence d’'],
    [/^il y a(?:vait)? (?=des? |du )/i, 'je constate '],
  ],
};

/** A sentence whose subject, the officer, was left out. */
const LEADING_VERB: Record<Language, RegExp> = {
  en: /^(?:arrived|asked|attended|called|checked|knocked|measured|met|rang|returned|spoke|took|waited)\b/i,
  fr: /^(?:constate|frappe|procède|remets|rencontre|relève|sonne) /i,
};
const FIRST_PERSON_PRONOUNS: Record<Language, string> = { en: 'I', fr: 'je' };

/** A sentence that already says who observed, did or stated something. */
const ATTRIBUTION = /\b(?:I|me|my|stated|je|déclare)\b|\bj['’]|^\[/i;
const OBSERVATION_INTRODUCTIONS: Record<Language, string> = {
  en: 'I observed the following:',
  fr: 'Je constate ce qui suit\u00A0:',
};

const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\b(?:[A-Z]|Mrs?|Dr|approx|env)\.) +(?=[\p{L}[])/u;

function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}

/** Leaves an acronym such as "TV" in upper case. */
function lowerCaseFirstLetter(text: string): string {
  return text.replace(/^\p{Lu}(?!\p{Lu})/u, letter => letter.toLowerCase());
}

function formalizeSentence(sentence: string, language: Language): string {
  const reworded = REPLACEMENTS[language].reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    sentence,
  );
  const withSubject = LEADING_VERB[language].test(reworded)
    ? `${FIRST_PERSON_PRONOUNS[language]} ${lowerCaseFirstLetter(reworded)}`
    : reworded;
  return withSubject.replace(/^\p{Ll}/u, letter => letter.toUpperCase());
}

/** Turns `text` into one paragraph of formal, capitalised and punctuated sentences. */
export function formalizeText(text: string, language: Language): string {
  const sentences = text.split('\n').flatMap(line => splitSentences(line.trim()));
  return joinSentences(sentences.map(sentence => formalizeSentence(sentence, language)));
}

/** Formalizes each line of `text`, keeping its headings, list markers and blank lines. */
export function rephraseText(text: string, language: Language): string {
  return text.replace(/^(?!#)(- )?(.*\S.*)$/gm, (_line, listMarker = '', content: string) => {
    const paragraph = formalizeText(content, language);
    return listMarker || ATTRIBUTION.test(paragraph)
      ? listMarker + paragraph
      : `${OBSERVATION_INTRODUCTIONS[language]} ${lowerCaseFirstLetter(paragraph)}`;
  });
}
