import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScopeCount } from '../../services/activity/activitySummary';
import type { ActivityScope } from '../../types/activity';
import { AppText, ProgressBar, Touchable } from '../common';
import { layoutStyles } from '../common/layoutStyles';

export interface BarListProps<Scope extends ActivityScope> {
  counts: ScopeCount<Scope>[];
  getLabel: (scope: Scope) => string;
  getTone?: (scope: Scope) => Tone;
  onSelect: (scope: Scope) => void;
}

export function BarList<Scope extends ActivityScope>({
  counts,
  getLabel,
  getTone,
  onSelect,
}: BarListProps<Scope>) {
  const { formatCount } = useFormatters();
  const maxCount = Math.max(...counts.map(({ count }) => count));

  return (
    <View>
      {counts.map(({ scope, count }, index) => (
        <Touchable
          key={index}
          aria-label={`${getLabel(scope)}, ${formatCount(count)}`}
          onPress={() => onSelect(scope)}
          style={styles.row}
        >
          <AppText variant="secondary" numberOfLines={2} style={styles.label}>
            {getLabel(scope)}
          </AppText>
          <View aria-hidden style={layoutStyles.fill}>
            <ProgressBar
              value={count}
              max={maxCount}
              label={getLabel(scope)}
              tone={getTone?.(scope)}
            />
          </View>
          <AppText variant="label" align="right" style={styles.count}>
            {formatCount(count)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { width: '36%' },
  count: { minWidth: 28 },
});
