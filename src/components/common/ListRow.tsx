import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SIZES, SPACING, type ColorVariant } from '../../constants/theme';
import { CARD_PADDING } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

// In points at the default text size. `trailing` wraps under the text, and `control` under the
// content, rather than make them narrower.
const MIN_TEXT_WIDTH = 100;
const MIN_CONTENT_WIDTH = 186;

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
  isStruckThrough,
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
  const { fontScale } = useWindowDimensions();
  const contentStyle = [styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }];
  const content = (
    <>
      {icon ? <IconTile icon={icon} colorVariant={colorVariant} /> : leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <RowText
            title={title}
            subtitle={subtitle}
            titleTone={titleTone}
            isStruckThrough={isStruckThrough}
          >
            {children}
          </RowText>
        </View>
        {trailing}
      </View>
      {showChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={disabled}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, flexDirection: 'row' },
  control: { maxWidth: '90%', marginRight: CARD_PADDING, marginVertical: SPACING.sm },
});
