import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';

interface FontFile {
  path: string;
  font: Font;
}

export interface FontRun {
  text: string;
  fontPath: string;
}

function openFontFile(fileName: string): FontFile {
  const path = require.resolve(`@expo-google-fonts/${fileName}`);
  return { path, font: createFont(readFileSync(path)) as Font };
}

const SERIF = openFontFile('source-serif-4/400Regular/SourceSerif4_400Regular.ttf');
const SERIF_BOLD = openFontFile('source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf');
const SANS = openFontFile('inter/400Regular/Inter_400Regular.ttf');
const SANS_BOLD = openFontFile('inter/600SemiBold/Inter_600SemiBold.ttf');
const OTHER_SCRIPTS = [
  'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
  'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  'noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
].map(openFontFile);

const FONT_STACKS = {
  serif: [SERIF, SANS, ...OTHER_SCRIPTS],
  serifBold: [SERIF_BOLD, SANS_BOLD, ...OTHER_SCRIPTS],
  sans: [SANS, SERIF, ...OTHER_SCRIPTS],
  sansBold: [SANS_BOLD, SERIF_BOLD, ...OTHER_SCRIPTS],
};

export type FontName = keyof typeof FONT_STACKS;

/** Soft hyphens, joiners, direction marks and the like, which have no visible form. */
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const LINE_SEPARATORS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const NON_ASCII_CHARACTERS = /[^\n -~]/gu;

function hasGlyph({ font }: FontFile, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function isPrintable(character: string): boolean {
  return FONT_STACKS.serif.some(fontFile => hasGlyph(fontFile, character));
}

function formatCodePoint(character: string): string {
  const hexadecimal = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hexadecimal.padStart(4, '0')}]`;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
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

/** Splits printable `text` wherever it needs another font of the stack. */
export function splitFontRuns(text: string, fontName: FontName): FontRun[] {
  const runs: FontRun[] = [];
  for (const character of text) {
    const { path: fontPath } =
      FONT_STACKS[fontName].find(fontFile => hasGlyph(fontFile, character)) ?? SERIF;
    const lastRun = runs.at(-1);
    if (lastRun?.fontPath === fontPath) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, fontPath });
    }
  }
  return runs;
}
