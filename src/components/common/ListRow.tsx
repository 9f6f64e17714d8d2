import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SIZES, SPACING, type ColorVariant } from '../../constants/theme';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowTextProps, AccessibilityProps {
  icon?: IconName;
  colorVariant?: ColorVariant;
  /** Rendered before the text, for a row without an `icon`. */
  leading?: ReactNode;
  /** Non-interactive content after the text, such as a `Chip`. */
  trailing?: ReactNode;
  /** A control at the end of the row. It stays outside the row's own press target. */
  control?: ReactNode;
  /** Defaults to `true` for a pressable row with no `trailing` or `control`. */
  showChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleTone,
  children,
  icon,
  colorVariant,
  leading,
  trailing,
  control,
  disabled,
  onPress,
  showChevron = Boolean(onPress) && !trailing && !control,
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} colorVariant={colorVariant} /> : leading}
      <RowText title={title} subtitle={subtitle} titleTone={titleTone}>
        {children}
      </RowText>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {showChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={styles.content}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content} {...accessibilityProps}>
          {content}
        </View>
      )}
      {control ? <View style={[styles.trailing, styles.control]}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  trailing: { maxWidth: '45%' },
  control: { marginRight: CARD_PADDING },
});
