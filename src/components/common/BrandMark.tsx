import Svg, { Path, Rect } from 'react-native-svg';
import { THEMES } from '../../constants/theme';

/** The paths of assets/brand/mark.svg. */
const GLYPH_PATHS = [
  'M40 19H70V24C65 24 62 25 62 30V48C62 60 55 66 44 66C35 66 28 61 28 53.5A7 7 0 1 1 39.5 58.5C40 60 41.5 61 43 61C46.5 61 48 58 48 52V30C48 25 45 24 40 24Z',
  'M29 71H55A3 3 0 0 1 55 77H29A3 3 0 0 1 29 71Z',
  'M66.5 69.5A4.5 4.5 0 0 1 66.5 78.5A4.5 4.5 0 0 1 66.5 69.5Z',
];

/** Matches the launcher icon, so it keeps the light theme's colours in the dark theme. */
export function BrandMark({ size = 64 }: { size?: number }) {
  const { accent, onAccent } = THEMES.light.colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={accent} />
      {GLYPH_PATHS.map(path => (
        <Path key={path} d={path} fill={onAccent} />
      ))}
    </Svg>
  );
}
