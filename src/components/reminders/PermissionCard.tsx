import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button, Card, IconTile, RowText } from '../common';

/** Offers the way to allow notifications. Renders nothing once they are allowed. */
export function PermissionCard({ onDismiss }: { onDismiss?: () => void }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { status, requestPermission, openSettings } = useNotificationPermission();
  if (status === undefined || status === 'granted') {
    return null;
  }
  const isBlocked = status === 'blocked';

  return (
    <Card style={styles.card}>
      <View style={styles.explanation}>
        <IconTile
          icon={isBlocked ? 'bell-off-outline' : 'bell-ring-outline'}
          colorVariant="amber"
        />
        <RowText
          title={t(isBlocked ? 'permission.blockedTitle' : 'permission.title')}
          subtitle={t(isBlocked ? 'permission.blockedMessage' : 'permission.message')}
        />
      </View>
      <View style={styles.actions}>
        {onDismiss && (
          <Button size="small" variant="text" label={t('permission.dismiss')} onPress={onDismiss} />
        )}
        <Button
          size="small"
          variant="tonal"
          label={t(isBlocked ? 'common:actions.openSettings' : 'permission.allow')}
          onPress={isBlocked ? openSettings : requestPermission}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  explanation: { flexDirection: 'row', gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.lg,
  },
});
