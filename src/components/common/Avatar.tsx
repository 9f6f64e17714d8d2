import { StyleSheet, View } from 'react-native';
import { RADIUS, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const AVATAR_VARIANTS: ColorVariant[] = ['teal', 'violet', 'blue', 'amber', 'green', 'indigo'];
const DIAMETERS = { small: 26, medium: 40, large: 48 };

interface AvatarProps {
  /** `null` draws a grey silhouette, for a former member or for no one. */
  name: string | null;
  size?: keyof typeof DIAMETERS;
  /** For screen readers, where the name is not displayed beside the avatar. */
  label?: string;
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return (firstInitial + (otherInitials.pop() ?? '')).toUpperCase();
}

function getColorVariant(name: string): ColorVariant {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_VARIANTS[checksum % AVATAR_VARIANTS.length] ?? 'grey';
}

export function Avatar({ name, size = 'medium', label }: AvatarProps) {
  const { variants } = useTheme();
  const colorVariant = name ? getColorVariant(name) : 'grey';
  const diameter = DIAMETERS[size];

  return (
    <View
      role="img"
      accessible={Boolean(label)}
      aria-label={label}
      aria-hidden={!label}
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: variants[colorVariant].background },
      ]}
    >
      {name ? (
        <AppText
          variant="heading"
          tone={colorVariant}
          allowFontScaling={false}
          style={{ fontSize: Math.round(diameter * 0.38) }}
        >
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name="account-outline" size={diameter * 0.6} tone="grey" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
