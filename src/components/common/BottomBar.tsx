import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from './layoutStyles';
import { useBottomInset } from './useBottomInset';
import { useToastClearance } from './useToastClearance';

/** Holds a screen's main actions, stacked. Use a `ButtonRow` to place two side by side. */
export function BottomBar({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [contentHeight, setContentHeight] = useState(0);
  useToastClearance(contentHeight);

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: bottomInset },
      ]}
    >
      <View
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        style={[layoutStyles.readableWidth, styles.content]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
