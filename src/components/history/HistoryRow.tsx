import type { RowSet } from '@jurat/domain/model/rowSet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { HistoryEvent } from '../../services/history/historyEvents';
import { AppText, Chip, IconTile, Touchable } from '../common';
import { QueueStateChip } from '../sync/QueueStateChip';
import { getEventAppearance } from './eventAppearance';
import { EventDetails } from './EventDetails';
import { useEventDescription } from './useEventDescription';

interface HistoryRowProps {
  event: HistoryEvent;
  /** The rows of the event's case, which let it name photos and people and quote notes. */
  rows?: RowSet;
  /** Draws the timeline down to the next row. */
  hasConnector?: boolean;
  link?: { label: string; onPress: () => void };
}

export function HistoryRow({ event, rows, hasConnector = false, link }: HistoryRowProps) {
  const { t } = useTranslation('history');
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { sentence, detail, changes, lateReceiptTime } = useEventDescription(event, rows);

  return (
    <View style={styles.row}>
      <View>
        <IconTile size="small" {...getEventAppearance(event.entry)} />
        {hasConnector && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.body}>
        <View style={styles.summary}>
          <AppText style={styles.sentence}>{sentence}</AppText>
          <AppText variant="secondary" tone="muted">
            {formatTime(event.at)}
          </AppText>
        </View>
        <View style={styles.marks}>
          {event.queueState && <QueueStateChip state={event.queueState} />}
          {lateReceiptTime !== null && (
            <Chip icon="clock-outline" label={t('receivedLate', { time: lateReceiptTime })} />
          )}
          {event.receivedAfterAccessEnded && (
            <Chip colorVariant="amber" icon="lock-clock" label={t('receivedAfterAccessEnded')} />
          )}
        </View>
        <EventDetails detail={detail} changes={changes} />
        {link && (
          <Touchable style={styles.link} onPress={link.onPress}>
            <AppText variant="label" tone="accent" numberOfLines={1}>
              {link.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  connector: {
    flex: 1,
    alignSelf: 'center',
    width: 2,
    marginTop: SPACING.xs,
    // Extends into the gap that the list leaves between rows.
    marginBottom: -SPACING.sm,
    borderRadius: 1,
  },
  body: { flex: 1, gap: 2, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  sentence: { flex: 1 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  link: { justifyContent: 'center', marginVertical: -SPACING.sm },
});
