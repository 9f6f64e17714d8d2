import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Appearance } from '../../constants/appearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Icon, Touchable } from '../common';
import { formatFilterCount, formatFilterLabel } from './filterLabels';

/** Three tiles fit on a 320 pt screen at the default text size, and wrap at larger ones. */
const MIN_TILE_WIDTH = 88;

interface QuickFilterTileProps extends Appearance {
  label: string;
  /** Undefined during a search. */
  count: number | undefined;
  selected: boolean;
  onPress: () => void;
}

/** A filter that is on or off. It is grey while it would keep no case. */
export function QuickFilterTile({
  icon,
  colorVariant,
  label,
  count,
  selected,
  onPress,
}: QuickFilterTileProps) {
  const { colors, variants } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { background, foreground } = variants[colorVariant];
  const tileColors = selected
    ? { backgroundColor: background, borderColor: foreground }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const tone = count === 0 && !selected ? 'muted' : colorVariant;

  return (
    <Touchable
      role="checkbox"
      aria-label={formatFilterLabel(label, count)}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.tile, tileColors, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.figure}>
        <Icon name={selected ? 'check-circle' : icon} size={18} tone={tone} />
        {count !== undefined && (
          <AppText variant="heading" tone={tone}>
            {formatFilterCount(count)}
          </AppText>
        )}
      </View>
      <AppText variant="chip" tone={selected ? colorVariant : 'muted'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 22 },
});
