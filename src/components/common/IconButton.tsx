import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SIZES, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers; not displayed. */
  label: string;
  variant?: 'outlined' | 'plain';
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  tone,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const outlineStyle = [
    styles.outlined,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && outlineStyle, style]}
      {...touchableProps}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { borderWidth: 1 },
});
