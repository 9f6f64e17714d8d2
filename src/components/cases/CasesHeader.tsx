import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { IconButton, TabHeader } from '../common';
import { SyncBadge } from '../sync/SyncBadge';

/** Without `onStartSelection`, the button that starts a selection is hidden. */
export function CasesHeader({ onStartSelection }: { onStartSelection?: () => void }) {
  const { t } = useTranslation(['cases', 'navigation']);
  return (
    <TabHeader
      title={t('navigation:Cases')}
      right={
        <View style={styles.actions}>
          <View style={styles.badge}>
            <SyncBadge />
          </View>
          {onStartSelection && (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label={t('selection.start')}
              onPress={onStartSelection}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  badge: { flexShrink: 1 },
});
