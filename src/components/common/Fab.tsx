import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useToastClearance } from './useToastClearance';

const FAB_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of a `Fab`. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * SPACING.lg;

interface FabProps {
  label: string;
  onPress: () => void;
}

export function Fab({ label, onPress }: FabProps) {
  const { colors, shadows } = useTheme();
  useToastClearance(FAB_SIZE + SPACING.lg);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: colors.accent, boxShadow: shadows.floating }]}
    >
      <Icon name="plus" size={28} tone="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
});
