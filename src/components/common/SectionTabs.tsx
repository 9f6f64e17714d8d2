import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Keeps part of the previous tab visible, which shows that the row scrolls. */
const SCROLL_MARGIN = 72;

interface SectionTabsProps<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Opaque and with its own side padding, so that it can be a list's sticky header. */
export function SectionTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SectionTabsProps<Value>) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const tabOffsetsRef = useRef(new Map<Value, number>());

  function scrollToSelectedTab({ animated }: { animated: boolean }) {
    const tabOffset = tabOffsetsRef.current.get(value) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, tabOffset - SCROLL_MARGIN), animated });
  }

  function storeTabOffset(tabValue: Value, offset: number) {
    tabOffsetsRef.current.set(tabValue, offset);
    if (tabValue === value) {
      scrollToSelectedTab({ animated: false });
    }
  }

  const revealSelection = useEffectEvent(() => scrollToSelectedTab({ animated: !isMotionReduced }));
  useEffect(() => revealSelection(), [value]);

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View style={[styles.baseline, { backgroundColor: colors.border }]} />
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        // The row's own width limits its scroll offset, and changes later than the window's.
        onLayout={() => scrollToSelectedTab({ animated: false })}
        contentContainerStyle={styles.content}
      >
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={event => storeTabOffset(tab.value, event.nativeEvent.layout.x)}
              style={styles.tab}
            >
              <AppText variant="pill" tone={isSelected ? 'accent' : 'muted'} style={styles.label}>
                {tab.label}
              </AppText>
              {isSelected && (
                <View style={[styles.indicator, { backgroundColor: colors.accent }]} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  baseline: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: 0, height: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  tab: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.sm },
  label: { fontFamily: FONTS.semibold },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 2, borderRadius: 1 },
});
