import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';

const ICON_SIZES = { small: 18, medium: 22, large: 48 };

interface IconTileProps {
  icon: IconName;
  colorVariant?: ColorVariant;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, colorVariant = 'indigo', size = 'medium' }: IconTileProps) {
  const { variants } = useTheme();
  return (
    <View
      style={[styles.tile, styles[size], { backgroundColor: variants[colorVariant].background }]}
    >
      <Icon name={icon} size={ICON_SIZES[size]} tone={colorVariant} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 32, height: 32, borderRadius: 10 },
  medium: { width: 40, height: 40, borderRadius: RADIUS.control },
  large: { width: 96, height: 96, borderRadius: 32 },
});
