import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { FONTS, RADIUS, SPACING, type ColorVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Partial<Record<ColorVariant, IconName>> = {
  amber: 'alert-outline',
  green: 'check-circle-outline',
  red: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  /** A bold first sentence. */
  title?: string;
  /** A `red` banner is an alert, which screen readers announce. */
  colorVariant?: ColorVariant;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, title, colorVariant = 'grey', icon, action }: BannerProps) {
  const { variants } = useTheme();
  const isAlert = colorVariant === 'red';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: variants[colorVariant].background }]}>
      <Icon
        name={icon ?? DEFAULT_ICONS[colorVariant] ?? 'information-outline'}
        tone={colorVariant}
      />
      <View style={styles.body}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="secondary"
          tone={colorVariant}
          style={styles.message}
        >
          {title ? (
            <AppText
              variant="label"
              tone={colorVariant}
              style={styles.title}
            >{`${title} `}</AppText>
          ) : null}
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" tone={colorVariant} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  message: { flexGrow: 1, flexBasis: 180, fontFamily: FONTS.medium },
  title: { fontFamily: FONTS.bold },
  // The touch target is taller than its line, and extends into the padding of `body`.
  action: { justifyContent: 'center', marginVertical: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
});
