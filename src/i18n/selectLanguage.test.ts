import { selectLanguage } from './selectLanguage';

it.each([
  [['fr-CA', 'en-GB'], 'fr'],
  [['en-US', 'fr-FR'], 'en'],
  [['de-CH', 'fr'], 'fr'],
  [['nl-BE'], 'en'],
  [[], 'en'],
])('maps %j to %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
