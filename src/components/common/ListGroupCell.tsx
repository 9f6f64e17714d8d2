import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { CARD_PADDING } from './Card';
import { Divider } from './Divider';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  borderVariant?: ColorVariant;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws one row's part of a `ListGroup`, so that a group of any length stays virtualised. */
export function ListGroupCell({
  isFirst,
  isLast,
  borderVariant,
  style,
  children,
}: ListGroupCellProps) {
  const { colors, variants } = useTheme();
  const cellColors = {
    backgroundColor: colors.surface,
    borderColor: borderVariant ? variants[borderVariant].foreground : colors.border,
  };
  return (
    <View style={[styles.cell, cellColors, isFirst && styles.first, isLast && styles.last, style]}>
      {!isFirst && <Divider inset={CARD_PADDING} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
