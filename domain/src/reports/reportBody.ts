type BodyBlockKind = 'heading' | 'subheading' | 'listItem' | 'paragraph';

export interface BodyBlock {
  kind: BodyBlockKind;
  /** The text without its marker. A paragraph keeps its line breaks. */
  text: string;
}

interface UnresolvedPlaceholder {
  /** The offsets in the body of the opening bracket, and just after the closing one. */
  start: number;
  end: number;
  label: string;
}

/** A marker starts its line and is followed by a space, so "#4" and "-5 °C" are plain text. */
const MARKERS: { kind: BodyBlockKind; pattern: RegExp }[] = [
  { kind: 'heading', pattern: /^#(\s|$)/ },
  { kind: 'subheading', pattern: /^#{2,6}(\s|$)/ },
  { kind: 'listItem', pattern: /^-\s/ },
];

const BRACKETED_TEXT = /\[([^[\]\r\n]+)\]/g;
/** Brackets that belong to finished prose: "[sic]", an omission "[…]" and a footnote "[1]". */
const EDITORIAL_MARK = /^(sic|[\d\s.…]+)$/i;

function parseLine(line: string): BodyBlock {
  const marker = MARKERS.find(({ pattern }) => pattern.test(line));
  return marker
    ? { kind: marker.kind, text: line.replace(marker.pattern, '').trim() }
    : { kind: 'paragraph', text: line.trim() };
}

export function parseReportBody(body: string): BodyBlock[] {
  const blocks: BodyBlock[] = [];
  for (const line of body.split(/\r\n|[\r\n]/).map(parseLine)) {
    const lastBlock = blocks.at(-1);
    if (
      lastBlock?.kind === 'paragraph' &&
      lastBlock.text &&
      line.kind === 'paragraph' &&
      line.text
    ) {
      lastBlock.text += `\n${line.text}`;
    } else {
      blocks.push(line);
    }
  }
  return blocks.filter(block => block.text !== '');
}

/** Indents the lines of `text` that would otherwise be parsed as headings once in a body. */
export function escapeHeadingMarkers(text: string): string {
  return text.replace(/^#+(?=\s|$)/gm, ' $&');
}

export function findUnresolvedPlaceholders(body: string): UnresolvedPlaceholder[] {
  return Array.from(body.matchAll(BRACKETED_TEXT), match => ({
    start: match.index,
    end: match.index + match[0].length,
    label: match[1] ?? '',
  })).filter(({ label }) => !EDITORIAL_MARK.test(label));
}
