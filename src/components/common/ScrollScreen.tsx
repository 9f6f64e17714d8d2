import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Screen, type ScreenSlots } from './Screen';

type ScrollScreenProps = ScreenSlots & Pick<ScrollViewProps, 'refreshControl'>;

/** A screen whose body scrolls, with side padding and a gap between its children. */
export function ScrollScreen({ header, footer, refreshControl, children }: ScrollScreenProps) {
  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
