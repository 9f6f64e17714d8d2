import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { AppText, Card } from '../common';

export interface ChartCardProps {
  title: string;
  headerRight: ReactNode;
  /** Replaces `children` when every count is zero. */
  emptyMessage: string;
  counts: { count: number }[];
  children: ReactNode;
}

export function ChartCard({ title, headerRight, emptyMessage, counts, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {headerRight}
      </View>
      {counts.some(({ count }) => count > 0) ? (
        children
      ) : (
        <AppText tone="muted" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  title: { flexShrink: 1 },
  emptyMessage: { paddingBottom: SPACING.md },
});
