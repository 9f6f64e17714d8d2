import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../../constants/appearance';
import { RADIUS, SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Overlay } from './overlay/Overlay';
import { OverlayScrollView } from './overlay/OverlayScrollView';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  loading?: boolean;
  /** Does not close the dialog, so that it can stay open to display a failure. */
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered under the message, such as a password field or an error banner. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  if (!visible) {
    return null;
  }

  function cancelUnlessLoading() {
    if (!loading) {
      onCancel();
    }
  }

  return (
    <Overlay label={title} placement="center" onClose={cancelUnlessLoading}>
      <Card padded={false} style={[styles.panel, { marginBottom: insets.bottom + SPACING.xl }]}>
        <OverlayScrollView contentStyle={styles.content}>
          {icon && <IconTile icon={icon} colorVariant={destructive ? 'red' : 'indigo'} />}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
          {children}
        </OverlayScrollView>
        <View style={styles.actions}>
          <ButtonRow>
            <Button
              variant="neutral"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={loading}
              onPress={cancelUnlessLoading}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              loading={loading}
              onPress={() => onConfirm()}
            />
          </ButtonRow>
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.md },
  actions: { padding: SPACING.xl, paddingTop: SPACING.md },
});
