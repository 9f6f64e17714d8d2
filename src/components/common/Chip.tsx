import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SPACING, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  colorVariant?: ColorVariant;
  icon?: IconName;
  onPress?: () => void;
}

export function Chip({ label, colorVariant = 'grey', icon, onPress }: ChipProps) {
  const { variants } = useTheme();
  const pill = (
    <View style={[styles.pill, { backgroundColor: variants[colorVariant].background }]}>
      {icon && <Icon name={icon} size={14} tone={colorVariant} />}
      <AppText variant="chip" tone={colorVariant} style={styles.label}>
        {label}
      </AppText>
    </View>
  );

  if (onPress) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={styles.container}>
        {pill}
      </Touchable>
    );
  }
  return <View style={styles.container}>{pill}</View>;
}

const styles = StyleSheet.create({
  // A row, so that the pill keeps its content's width inside a column.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
});
