import type { FontName } from './fonts';

// Lengths are in PostScript points.

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const CONTENT_LEFT = 66;
export const CONTENT_TOP = 70;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * CONTENT_LEFT;
export const CONTENT_HEIGHT = 704;

export const COLORS = {
  ink: '#1A1D24',
  muted: '#5A6170',
  accent: '#1B2A4A',
  rule: '#C9CDD6',
  panel: '#F3F4F7',
};

export interface TextStyle {
  font: FontName;
  size: number;
  lineHeight: number;
  color: string;
}

/** Users' text is always set in the serif: Inter draws "2x4" with a "×" and "->" as an arrow. */
export const TEXT_STYLES = {
  firmName: { font: 'serifBold', size: 16, lineHeight: 21, color: COLORS.accent },
  firmDetails: { font: 'serif', size: 9, lineHeight: 13, color: COLORS.muted },
  title: { font: 'serifBold', size: 23, lineHeight: 30, color: COLORS.ink },
  subtitle: { font: 'serif', size: 13, lineHeight: 19, color: COLORS.muted },
  heading: { font: 'serifBold', size: 13, lineHeight: 18, color: COLORS.accent },
  subheading: { font: 'serifBold', size: 11, lineHeight: 16, color: COLORS.ink },
  body: { font: 'serif', size: 11, lineHeight: 16, color: COLORS.ink },
  cell: { font: 'serif', size: 9.5, lineHeight: 13, color: COLORS.ink },
  cellStrong: { font: 'serifBold', size: 9.5, lineHeight: 13, color: COLORS.ink },
  label: { font: 'sansBold', size: 7.5, lineHeight: 13, color: COLORS.muted },
  detail: { font: 'sans', size: 7.5, lineHeight: 11, color: COLORS.muted },
  hash: { font: 'sans', size: 6.5, lineHeight: 11, color: COLORS.muted },
  watermark: { font: 'sansBold', size: 120, lineHeight: 120, color: COLORS.muted },
} satisfies Record<string, TextStyle>;
