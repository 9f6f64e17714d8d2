import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, SIZES, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TITLE_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE,
} as const;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  backVariant?: 'back' | 'close';
  onBack: () => void;
  right?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  backVariant = 'back',
  onBack,
  right,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const [rightWidth, setRightWidth] = useState<number>(SIZES.touchTarget);

  return (
    <View style={styles.header}>
      <View style={[styles.left, { width: rightWidth }]}>
        <IconButton
          icon={backVariant === 'back' ? 'arrow-left' : 'close'}
          label={t(`actions.${backVariant}`)}
          onPress={() => onBack()}
        />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" {...TITLE_PROPS}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" tone="muted" {...TITLE_PROPS}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.right} onLayout={event => setRightWidth(event.nativeEvent.layout.width)}>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  // Matches the right slot's width to centre the title, and shrinks before the title does.
  left: { flexShrink: 1000, minWidth: SIZES.touchTarget },
  titles: { flexGrow: 1, flexShrink: 1 },
  right: { minWidth: SIZES.touchTarget, maxWidth: '55%', alignItems: 'flex-end' },
});
