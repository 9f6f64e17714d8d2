import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FilterPillProps {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** A `button` opens a sheet of options; a `radio` or `checkbox` is an option itself. */
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function FilterPill({
  label,
  icon,
  selected = false,
  role = 'button',
  onPress,
}: FilterPillProps) {
  const { colors } = useTheme();
  const tone = selected ? 'onAccent' : 'default';
  const pillColors = selected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const isButton = role === 'button';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isButton ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <AppText variant="pill" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {isButton && !icon && <Icon name="chevron-down" size={18} tone={tone} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.pill,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
