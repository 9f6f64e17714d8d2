/** Letters that Unicode does not decompose, as they are typed on a keyboard without them. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Returns `text` in lower case, without accents, ligatures or superscripts. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036fæđıłøœß]/g, character => TRANSLITERATIONS[character] ?? '');
}
