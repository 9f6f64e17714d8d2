export type ColorScheme = 'light' | 'dark';

export type ColorVariant =
  'grey' | 'blue' | 'teal' | 'amber' | 'violet' | 'green' | 'red' | 'indigo';

interface ColorPair {
  foreground: string;
  background: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: {
    background: string;
    surface: string;
    surfaceVariant: string;
    border: string;
    text: string;
    textMuted: string;
    accent: string;
    onAccent: string;
    switchTrack: string;
    switchThumb: string;
    /** Dims the screen behind a sheet or a dialog. */
    scrim: string;
    /** Background of a label drawn over a photo. */
    imageOverlay: string;
    onImageOverlay: string;
  };
  variants: Record<ColorVariant, ColorPair>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const IMAGE_OVERLAY_COLORS = { imageOverlay: 'rgba(14, 17, 32, 0.8)', onImageOverlay: '#FFFFFF' };

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      background: '#F6F7FB',
      surface: '#FFFFFF',
      surfaceVariant: '#EEF0F6',
      border: '#E1E4EE',
      text: '#171B2E',
      textMuted: '#596079',
      accent: '#4338CA',
      onAccent: '#FFFFFF',
      switchTrack: '#8C93AB',
      switchThumb: '#F6F7FB',
      scrim: 'rgba(14, 17, 32, 0.45)',
      ...IMAGE_OVERLAY_COLORS,
    },
    variants: {
      grey: { foreground: '#4B526A', background: '#EAECF3' },
      blue: { foreground: '#1D56C4', background: '#E5EEFE' },
      teal: { foreground: '#0B6B66', background: '#DCF5F1' },
      amber: { foreground: '#8A4B08', background: '#FDF0D5' },
      violet: { foreground: '#7328C9', background: '#F2E9FD' },
      green: { foreground: '#146C3A', background: '#DFF5E6' },
      red: { foreground: '#BB1E32', background: '#FDE8EA' },
      indigo: { foreground: '#4338CA', background: '#ECEBFD' },
    },
    shadows: {
      card: '0 1px 2px rgba(23, 27, 46, 0.05)',
      floating: '0 6px 18px rgba(36, 30, 110, 0.24)',
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      background: '#0E1120',
      surface: '#191D30',
      surfaceVariant: '#23283F',
      border: '#2D334D',
      text: '#EEF0F8',
      textMuted: '#A3AAC2',
      accent: '#A9A5FF',
      onAccent: '#16133F',
      switchTrack: '#666D8A',
      switchThumb: '#FFFFFF',
      scrim: 'rgba(3, 4, 10, 0.66)',
      ...IMAGE_OVERLAY_COLORS,
    },
    variants: {
      grey: { foreground: '#BEC4D8', background: '#2A2F47' },
      blue: { foreground: '#9CC0FF', background: '#1A2E57' },
      teal: { foreground: '#79DDD2', background: '#113B3B' },
      amber: { foreground: '#F6C873', background: '#402E10' },
      violet: { foreground: '#D4AEFF', background: '#35205A' },
      green: { foreground: '#86E0A6', background: '#143A25' },
      red: { foreground: '#FFA1AA', background: '#4A1B25' },
      indigo: { foreground: '#B7B4FF', background: '#2A2862' },
    },
    shadows: {
      card: '0 1px 2px rgba(0, 0, 0, 0.2)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
    },
  },
};

/** The colour of a text or an icon. A `ColorVariant` selects that variant's foreground. */
export type Tone = 'default' | 'muted' | 'accent' | 'onAccent' | 'onImageOverlay' | ColorVariant;

export function getToneColor({ colors, variants }: Theme, tone: Tone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.textMuted;
    case 'accent':
    case 'onAccent':
    case 'onImageOverlay':
      return colors[tone];
    default:
      return variants[tone].foreground;
  }
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, control: 48, pill: 36, maxContentWidth: 680 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 200;

/** Each weight is its own family. Adding `fontWeight` makes Android fall back to the system font. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'SourceSerif4-Regular',
  serifSemibold: 'SourceSerif4-SemiBold',
} as const;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  subheading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  pill: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  serif: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 },
  serifHeading: { fontFamily: FONTS.serifSemibold, fontSize: 19, lineHeight: 26 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Headers do not scroll, so their text grows less than the content's. */
export const MAX_HEADER_FONT_SCALE = 1.4;
