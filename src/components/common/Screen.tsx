import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from './layoutStyles';
import { useBottomInset } from './useBottomInset';
import { useToastClearance } from './useToastClearance';

export interface ScreenSlots {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** A `BottomBar`, which then applies the bottom inset. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenProps extends ScreenSlots {
  /** Shrinks the screen to the space above the keyboard, for a full-height editor. */
  avoidKeyboard?: boolean;
}

/** The frame of every screen. Its body neither scrolls nor has padding, so it can hold a list. */
export function Screen({ header, footer, avoidKeyboard = false, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Keeps toasts above the tab bar, if there is one.
  useToastClearance(0);
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidKeyboard}
      keyboardVerticalOffset={-bottomInset}
      style={[layoutStyles.fill, frameStyle]}
    >
      <View style={[layoutStyles.fill, layoutStyles.readableWidth]}>
        {header}
        <View style={layoutStyles.fill}>{children}</View>
      </View>
      {footer || <View style={{ height: bottomInset }} />}
    </KeyboardAvoidingView>
  );
}
