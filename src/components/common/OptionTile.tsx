import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionTileProps extends TouchableProps {
  selected: boolean;
}

/** The bordered radio button shared by `ChoiceGrid` and `OptionRow`. */
export function OptionTile({ selected, style, ...touchableProps }: OptionTileProps) {
  const { colors, variants } = useTheme();
  const tileColors = selected
    ? { backgroundColor: variants.indigo.background, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.tile, tileColors, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
