import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** The chips under a row's text. It takes no space when there are none. */
export function ChipRow({ children }: { children: ReactNode }) {
  return Children.toArray(children).length > 0 ? <View style={styles.row}>{children}</View> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
