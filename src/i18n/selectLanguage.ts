import { LANGUAGES, type Language } from '@jurat/domain/model/firm';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first supported language in `languageTags` (BCP 47, most preferred first). */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split('-');
    const language = LANGUAGES.find(candidate => candidate === primarySubtag);
    if (language) {
      return language;
    }
  }
  return DEFAULT_LANGUAGE;
}

export function resolveLanguage(
  preference: Language | 'system',
  systemLanguageTags: readonly string[],
): Language {
  return preference === 'system' ? selectLanguage(systemLanguageTags) : preference;
}
