import { StyleSheet, View } from 'react-native';
import { getToneColor, RADIUS, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers; not displayed. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max, label, tone = 'accent' }: ProgressBarProps) {
  const theme = useTheme();
  const percentage = max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: theme.variants.grey.background }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: getToneColor(theme, tone) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
