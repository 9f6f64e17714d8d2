import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { Screen, type ScreenSlots } from './Screen';
import { useBottomInset } from './useBottomInset';

/** Space kept under the cursor for the rest of the field and its error. */
const FIELD_CLEARANCE = 56;

/** A scrolling screen that keeps the focused field and the `footer` above the keyboard. */
export function FormScreen({ header, footer, children }: ScreenSlots) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const stickyFooter = footer ? (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </KeyboardStickyView>
  ) : null;

  return (
    <Screen header={header} footer={stickyFooter}>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(0, footerHeight - bottomInset) + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
});
