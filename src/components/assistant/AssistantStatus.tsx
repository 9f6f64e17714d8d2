import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText, Banner, Icon, RequestProgress } from '../common';
import type { Assistant } from './useAssistant';

export function AssistantStatus({ assistant }: { assistant: Assistant }) {
  const { t } = useTranslation(['assistant', 'common']);
  const { pendingAction, failure } = assistant;
  if (pendingAction) {
    return (
      <RequestProgress
        message={t(`progress.${pendingAction}`)}
        onCancel={assistant.cancelRequest}
      />
    );
  }
  return (
    failure && (
      <Banner
        colorVariant="red"
        message={[t('unavailable'), failure.cause].filter(Boolean).join('\n')}
        action={{ label: t('common:controls.dismiss'), onPress: assistant.dismissFailure }}
      />
    )
  );
}

export function OfflineMessage() {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.row}>
      <Icon name="cloud-off-outline" size={16} tone="muted" />
      <AppText variant="label" tone="muted">
        {t('needsConnection')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
