import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING, type ColorVariant } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  colorVariant?: ColorVariant;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A smaller layout, for one section of a screen. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  colorVariant,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} colorVariant={colorVariant} size={compact ? 'medium' : 'large'} />
      <View style={styles.column}>
        <AppText role="heading" variant={compact ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {message}
        </AppText>
        {action && <Button style={styles.action} {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 286, gap: SPACING.sm },
  action: { marginTop: SPACING.lg },
});
