import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';

export interface FontRun {
  text: string;
  fontPath: string;
}

function resolveFontPath(family: string, weight = '400Regular'): string {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  const fileName = `${family.replaceAll(' ', '')}_${weight}.ttf`;
  return require.resolve(`@expo-google-fonts/${packageName}/${weight}/${fileName}`);
}

const SERIF = resolveFontPath('Source Serif 4');
const SERIF_BOLD = resolveFontPath('Source Serif 4', '600SemiBold');
const SANS = resolveFontPath('Inter');
const SANS_BOLD = resolveFontPath('Inter', '600SemiBold');

/** These cover Latin, Greek and Cyrillic. */
const FONT_STACKS = {
  serif: [SERIF, SANS],
  serifBold: [SERIF_BOLD, SANS_BOLD],
  sans: [SANS, SERIF],
  sansBold: [SANS_BOLD, SERIF_BOLD],
};

export type FontName = keyof typeof FONT_STACKS;

/**
 * Each is tried after the stack, and only for the characters of its script. Two scripts are omitted:
 * fontkit misplaces the reph in some Kannada conjuncts, and throws on some Khmer syllables.
 */
const SCRIPT_FONTS = [
  { characters: /\p{scx=Armenian}/u, family: 'Noto Sans Armenian' },
  { characters: /\p{scx=Bengali}/u, family: 'Noto Sans Bengali' },
  { characters: /\p{scx=Canadian_Aboriginal}/u, family: 'Noto Sans Canadian Aboriginal' },
  { characters: /\p{scx=Devanagari}/u, family: 'Noto Sans Devanagari' },
  { characters: /\p{scx=Ethiopic}/u, family: 'Noto Sans Ethiopic' },
  { characters: /\p{scx=Georgian}/u, family: 'Noto Sans Georgian' },
  { characters: /\p{scx=Gujarati}/u, family: 'Noto Sans Gujarati' },
  { characters: /\p{scx=Gurmukhi}/u, family: 'Noto Sans Gurmukhi' },
  { characters: /\p{sc=Hangul}/u, family: 'Noto Sans KR' },
  { characters: /\p{scx=Hebrew}/u, family: 'Noto Sans Hebrew' },
  { characters: /\p{scx=Lao}/u, family: 'Noto Sans Lao' },
  { characters: /\p{scx=Malayalam}/u, family: 'Noto Sans Malayalam' },
  { characters: /\p{scx=Sinhala}/u, family: 'Noto Sans Sinhala' },
  { characters: /\p{scx=Tamil}/u, family: 'Noto Sans Tamil' },
  { characters: /\p{scx=Telugu}/u, family: 'Noto Sans Telugu' },
  { characters: /\p{scx=Thai}/u, family: 'Noto Sans Thai' },
  { characters: /\p{scx=Tifinagh}/u, family: 'Noto Sans Tifinagh' },
].map(({ characters, family }) => ({ characters, path: resolveFontPath(family) }));

/** Tried last for any character, because they have punctuation and symbols of no script too. */
const FALLBACK_FONTS = ['Noto Naskh Arabic', 'Noto Sans SC', 'Noto Emoji'].map(family =>
  resolveFontPath(family),
);

/** Soft hyphens, direction marks and the like, which have no visible form. Joiners are excluded. */
const INVISIBLE_CHARACTERS = /(?!\p{Join_Control})\p{Default_Ignorable_Code_Point}/gu;
/** In these scripts a joiner selects the form of a letter. In any other it is dropped. */
const UNUSED_JOINERS =
  /(?<![\p{sc=Arabic}\p{sc=Bengali}\p{sc=Devanagari}\p{sc=Gujarati}\p{sc=Gurmukhi}\p{sc=Malayalam}\p{sc=Sinhala}\p{sc=Tamil}\p{sc=Telugu}])\p{Join_Control}/gu;
const LINE_SEPARATORS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const NON_ASCII_CHARACTERS = /[^\n -~]/gu;
const JOINER = /\p{Join_Control}/u;

const fontsByPath = new Map<string, Font>();

/** Reads the file at `fontPath` on first use. */
function loadFont(fontPath: string): Font {
  let font = fontsByPath.get(fontPath);
  if (!font) {
    font = createFont(readFileSync(fontPath)) as Font;
    fontsByPath.set(fontPath, font);
  }
  return font;
}

function hasGlyph(fontPath: string, character: string): boolean {
  return loadFont(fontPath).hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function findFontPath(character: string, fontName: FontName): string | undefined {
  const hasCharacter = (fontPath: string) => hasGlyph(fontPath, character);
  return (
    FONT_STACKS[fontName].find(hasCharacter) ??
    SCRIPT_FONTS.find(font => font.characters.test(character) && hasCharacter(font.path))?.path ??
    FALLBACK_FONTS.find(hasCharacter)
  );
}

function isPrintable(character: string): boolean {
  return findFontPath(character, 'serif') !== undefined;
}

function formatCodePoint(character: string): string {
  const hexadecimal = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hexadecimal.padStart(4, '0')}]`;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNUSED_JOINERS, '')
    .replace(LINE_SEPARATORS, '\n')
    .replaceAll('\t', ' ');
}

export function hasUnprintableCharacter(text: string): boolean {
  return !(normalizeText(text).match(NON_ASCII_CHARACTERS) ?? []).every(isPrintable);
}

/** Writes each character that no font has as its code point, such as "[U+738B]". */
export function convertToPrintableText(text: string): string {
  return normalizeText(text).replace(NON_ASCII_CHARACTERS, character =>
    isPrintable(character) ? character : formatCodePoint(character),
  );
}

/** Splits printable `text` wherever it needs another font. A joiner stays with its letter. */
export function splitFontRuns(text: string, fontName: FontName): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of text) {
    const fontPath = findFontPath(character, fontName) ?? SERIF;
    const lastRun = runs.at(-1);
    if (lastRun && (lastRun.fontPath === fontPath || JOINER.test(character))) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, fontPath });
    }
  }
  return runs;
}
