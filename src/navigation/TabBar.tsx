import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import { layoutStyles } from '../components/common/layoutStyles';
import type { IconName } from '../constants/appearance';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import type { TabParams } from '../types/navigation';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Cases: { selected: 'briefcase', unselected: 'briefcase-outline' },
  Agenda: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  Activity: { selected: 'chart-box', unselected: 'chart-box-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

/** Four labels must fit side by side on a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation('navigation');
  const { colors, variants } = useTheme();
  const tone = isSelected ? 'accent' : 'muted';
  const backgroundColor = isSelected ? variants.indigo.background : colors.surface;
  return (
    <Touchable
      role="tab"
      aria-label={t(name)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor }]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} tone={tone} />
      </View>
      <AppText
        variant="chip"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {t(name)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, barStyle]}
    >
      <View
        role="tablist"
        style={[layoutStyles.readableWidth, styles.tabs, { marginBottom: insets.bottom }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 30,
    borderRadius: RADIUS.pill,
  },
});
