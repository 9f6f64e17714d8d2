import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { FONTS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScopeCount } from '../../services/activity/activitySummary';
import type { Measure, MeasureScope } from '../../types/activity';
import { Sheet, Touchable } from '../common';
import { BarList } from './BarList';

const CHART_HEIGHT = 170;
/** A lower maximum would put grid lines on fractions. */
const MIN_AXIS_MAXIMUM = 4;
/** A third digit is wider than a bar. */
const MAX_LABELLED_COUNT = 99;
/** Leaves space for the label of the tallest bar. */
const AXIS_HEADROOM_RATIO = 1.15;

interface TrendChartProps {
  measure: Measure;
  /** One per month, oldest first. */
  counts: ScopeCount[];
  onSelect: (scope: MeasureScope) => void;
}

/** Twelve bars are too narrow to be touch targets, so the whole chart opens them as a list. */
export function TrendChart({ measure, counts, onSelect }: TrendChartProps) {
  const { t } = useTranslation('activity');
  const { colors } = useTheme();
  const { formatCount, formatMonthYear, formatPattern } = useFormatters();
  const [width, setWidth] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const points = counts.map(({ scope, count }) => ({ count, date: scope.period.firstDate }));
  const maxCount = Math.max(MIN_AXIS_MAXIMUM, ...counts.map(({ count }) => count));

  function selectMonth(scope: MeasureScope) {
    setIsSheetVisible(false);
    onSelect(scope);
  }

  return (
    <>
      <Touchable aria-label={t('listMonths')} onPress={() => setIsSheetVisible(true)}>
        <View
          aria-hidden
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > 0 && (
            <BarChart
              data={points}
              xKey="date"
              yKey="count"
              width={width}
              height={CHART_HEIGHT}
              yDomain={{ min: 0, max: maxCount * AXIS_HEADROOM_RATIO }}
              yTickCount={3}
              showValuesOnTopOfBars={maxCount <= MAX_LABELLED_COUNT}
              barRadius={4}
              labelStrategy="show"
              formatXLabel={date => formatPattern(date, 'LLLLL')}
              formatYLabel={formatCount}
              selectedBar={{ seriesKey: 'count', dataIndex: points.length - 1 }}
              tooltip={false}
              theme={{
                background: colors.surface,
                plotBackground: colors.surface,
                grid: colors.border,
                axis: colors.border,
                text: colors.text,
                mutedText: colors.textMuted,
                series: [colors.accent],
                typography: { fontFamily: FONTS.regular, axisLabelSize: 12 },
              }}
            />
          )}
        </View>
      </Touchable>
      <Sheet
        visible={isSheetVisible}
        title={t('trend')}
        subtitle={t(`measure.${measure}`)}
        onClose={() => setIsSheetVisible(false)}
      >
        <BarList
          counts={[...counts].reverse()}
          getLabel={({ period }) => formatMonthYear(period.firstDate)}
          onSelect={selectMonth}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the chart's own padding.
  chart: { height: CHART_HEIGHT, marginHorizontal: -SPACING.sm, pointerEvents: 'none' },
});
