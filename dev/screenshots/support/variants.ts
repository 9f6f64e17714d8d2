import { LANGUAGES, type Language } from '@jurat/domain/model/firm';

export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const ALL_VARIANTS = LANGUAGES.flatMap(language =>
  VIEWPORTS.flatMap(viewport =>
    COLOR_SCHEMES.map(colorScheme => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      language,
      colorScheme,
      viewport,
    })),
  ),
);

/** `SCREENSHOT_VARIANTS` lists parts of variant names, such as `en-light-390,fr-dark`. */
const NAME_FILTERS = (process.env.SCREENSHOT_VARIANTS ?? '').split(',');

export const SELECTED_VARIANTS = ALL_VARIANTS.filter(variant =>
  NAME_FILTERS.some(nameFilter => variant.name.includes(nameFilter.trim())),
);

export const SELECTED_LANGUAGES = [...new Set(SELECTED_VARIANTS.map(variant => variant.language))];
