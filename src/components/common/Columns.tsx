import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** The window width, in points at the default text size, that two columns need. */
const MIN_TWO_COLUMN_WIDTH = 300;

/** Two equal columns of fields or tiles, which become one column at large text sizes. */
export function Columns({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? styles.halfCell : styles.fullCell;
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // Not `flexBasis`, which React Native does not recompute when the window or the style changes.
  halfCell: { flexGrow: 1, width: '40%' },
  fullCell: { width: '100%' },
});
