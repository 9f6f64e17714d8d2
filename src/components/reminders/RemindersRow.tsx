import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../context/RuntimeContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { hasDeadlineReminders } from '../../services/reminders/reminderSettings';
import { ListRow } from '../common';

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const settings = useStore(useRuntime().preferences.values);
  const isPermitted = useNotificationPermission().status === 'granted';

  function formatScheduleSummary(): string {
    if (isPermitted && hasDeadlineReminders(settings)) {
      return t('summary.deadlines', { time: settings.reminderTime });
    }
    return t(isPermitted && settings.isVisitReminderEnabled ? 'summary.visitsOnly' : 'summary.off');
  }

  return (
    <ListRow
      icon="bell-outline"
      colorVariant="amber"
      title={t('title')}
      subtitle={formatScheduleSummary()}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
