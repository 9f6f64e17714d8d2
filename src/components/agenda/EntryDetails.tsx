import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { AgendaEntry } from '../../services/agenda/agendaPage';
import { AppText } from '../common';

/** The lines under an entry's title: its delay, its visit and address, and its attempts. */
export function EntryDetails({ entry, isOverdue }: { entry: AgendaEntry; isOverdue: boolean }) {
  const { t } = useTranslation(['agenda', 'common', 'formats']);
  const { formatDueDate, formatShortDate, formatTime } = useFormatters();
  const { summary, visitAt, attempts } = entry;
  const { address, dueDate } = summary;
  const lastAttempt = attempts.at(-1);

  return (
    <>
      {isOverdue && (
        <AppText variant="label" tone="red">
          {`${t('formats:dueOn', { date: formatShortDate(dueDate) })} · ${formatDueDate(dueDate)}`}
        </AppText>
      )}
      {visitAt !== null && (
        <AppText variant="label" tone="teal">
          {t('visitAt', { time: formatTime(visitAt) })}
          {!isOverdue && (
            <AppText variant="secondary" tone="muted">{` · ${formatDueDate(dueDate)}`}</AppText>
          )}
        </AppText>
      )}
      {address !== '' && (
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {address}
        </AppText>
      )}
      {lastAttempt && (
        <AppText variant="secondary">
          {t('attempts', {
            count: attempts.length,
            outcome: t(`common:serviceOutcome.${lastAttempt.outcome}`),
            date: formatShortDate(lastAttempt.arrivedAt),
          })}
        </AppText>
      )}
    </>
  );
}
