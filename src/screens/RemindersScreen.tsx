import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Banner,
  ListGroup,
  ListRow,
  ScrollScreen,
  SectionLabel,
  StackHeader,
  SwitchRow,
} from '../components/common';
import { PermissionCard } from '../components/reminders/PermissionCard';
import { VisitLeadRow } from '../components/reminders/VisitLeadRow';
import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { useAction } from '../hooks/useAction';
import { hasDeadlineReminders } from '../services/reminders/reminderSettings';
import type { MainScreenProps } from '../types/navigation';

export function RemindersScreen({ navigation }: MainScreenProps<'Reminders'>) {
  const { t } = useTranslation('reminders');
  const { platform, preferences } = useRuntime();
  const { colors, colorScheme } = useTheme();
  const settings = useStore(preferences.values);
  const update = useAction(preferences.updateValues);

  return (
    <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      <PermissionCard />
      <SectionLabel label={t('deadlines')} />
      <ListGroup>
        <SwitchRow
          icon="calendar-arrow-left"
          title={t('dayBefore')}
          value={settings.isDayBeforeReminderEnabled}
          onChange={isEnabled => update.mutate({ isDayBeforeReminderEnabled: isEnabled })}
        />
        <SwitchRow
          icon="calendar-today"
          title={t('dueDay')}
          value={settings.isDueDayReminderEnabled}
          onChange={isEnabled => update.mutate({ isDueDayReminderEnabled: isEnabled })}
        />
        {hasDeadlineReminders(settings) && (
          <ListRow
            icon="clock-outline"
            title={t('time')}
            control={
              <platform.TimePicker
                value={settings.reminderTime}
                onChange={reminderTime => update.mutate({ reminderTime })}
                accessibilityLabel={t('time')}
                colorScheme={colorScheme}
                textColor={colors.text}
              />
            }
          />
        )}
      </ListGroup>
      <SectionLabel label={t('visits')} />
      <ListGroup>
        <SwitchRow
          icon="map-clock-outline"
          colorVariant="teal"
          title={t('beforeVisit')}
          value={settings.isVisitReminderEnabled}
          onChange={isEnabled => update.mutate({ isVisitReminderEnabled: isEnabled })}
        />
        {settings.isVisitReminderEnabled && (
          <VisitLeadRow
            leadMinutes={settings.visitLeadMinutes}
            onChange={visitLeadMinutes => update.mutate({ visitLeadMinutes })}
          />
        )}
      </ListGroup>
      <Banner icon="shield-lock-outline" message={t('privacy')} />
    </ScrollScreen>
  );
}
