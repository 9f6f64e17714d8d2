import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'colorVariant' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a `Switch` is smaller than the minimum touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            onValueChange={onChange}
            disabled={rowProps.disabled}
            trackColor={{ false: colors.switchTrack, true: colors.accent }}
            ios_backgroundColor={colors.switchTrack}
            thumbColor={colors.switchThumb}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
