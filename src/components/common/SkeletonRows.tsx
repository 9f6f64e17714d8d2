import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Card } from './Card';

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceVariant };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('controls.loading')}
      aria-busy
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.titleLine, fill]} />
            <View style={[styles.subtitleLine, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 40, height: 40, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  titleLine: { width: '75%', height: 14, borderRadius: RADIUS.pill },
  subtitleLine: { width: '45%', height: 10, borderRadius: RADIUS.pill },
});
