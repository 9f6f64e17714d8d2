import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { MonthTotal } from '../../services/activity/activitySummary';
import { shiftDate } from '../../services/calendar';
import { AppText, Card, Icon, IconTile } from '../common';
import { MEASURE_APPEARANCE } from './measureAppearance';

export function TotalCard({ total, onPress }: { total: MonthTotal; onPress: () => void }) {
  const { t } = useTranslation('activity');
  const { formatCount, formatPattern } = useFormatters();
  const { measure, period } = total.scope;
  const label = t(`measure.${measure}`);

  function describeChange(): string {
    const month = formatPattern(shiftDate(period.firstDate, -1), 'LLLL');
    const change = total.count - total.previousCount;
    if (change === 0) {
      return t('noChange', { month });
    }
    return t(change > 0 ? 'increase' : 'decrease', { difference: Math.abs(change), month });
  }

  return (
    <Card
      aria-label={`${label}, ${formatCount(total.count)}, ${describeChange()}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.figure}>
          <IconTile {...MEASURE_APPEARANCE[measure]} />
          <AppText variant="largeTitle">{formatCount(total.count)}</AppText>
        </View>
        <Icon name="chevron-right" size={20} tone="muted" />
      </View>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="secondary" tone="muted">
          {describeChange()}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  figure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
