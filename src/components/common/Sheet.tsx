import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../constants/appearance';
import { MAX_HEADER_FONT_SCALE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Overlay } from './overlay/Overlay';
import { OverlayScrollView } from './overlay/OverlayScrollView';
import { useSwipeToClose } from './overlay/useSwipeToClose';
import { useToastClearance } from './useToastClearance';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** The 22 pt title of a sheet that is a task of its own, such as a form. */
  largeTitle?: boolean;
  icon?: IconName;
  headerRight?: ReactNode;
}

interface SheetPanelProps extends SheetHeaderProps {
  /** Called for a press on the scrim, a swipe down and Android's back button. */
  onClose: () => void;
  /** Stays visible under the scrolling `children`, and above the keyboard. */
  footer?: ReactNode;
  /** `false` for `children` that hold a virtualised list, which scrolls by itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/** A bottom sheet. Its `children` are mounted afresh each time it opens. */
export function Sheet({ visible, ...panelProps }: SheetProps) {
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={panelProps.title} placement="bottom" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  footer,
  scrollable = true,
  children,
  ...headerProps
}: SheetPanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { panGesture, dragStyle } = useSwipeToClose(onClose);

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <SheetHeader {...headerProps} />
        </View>
      </GestureDetector>
      {scrollable ? (
        <OverlayScrollView contentStyle={styles.content}>{children}</OverlayScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? <SheetFooter>{footer}</SheetFooter> : null}
    </Animated.View>
  );
}

function SheetHeader({ title, subtitle, largeTitle, icon, headerRight }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={largeTitle ? 'title' : 'heading'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant={largeTitle ? 'body' : 'secondary'}
            tone="muted"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}

function SheetFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { borderColor: colors.border }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flexGrow: 1, flexBasis: 140 },
  subtitle: { marginTop: 2 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  fixedContent: { flexShrink: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
});
