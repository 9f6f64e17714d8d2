import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** Wraps under the title when both do not fit on one line. */
  right?: ReactNode;
}

export function TabHeader({ title, right }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { paddingVertical: 5 },
});
