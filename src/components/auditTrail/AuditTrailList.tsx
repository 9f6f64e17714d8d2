import type { AuditEvent } from '@jurat/domain/model/audit';
import { findById } from '@jurat/domain/model/rowSet';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { listCases } from '../../database/cases';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { areOnSameDay, convertAuditEvent } from '../../services/history/historyEvents';
import { joinDetails } from '../common';
import { DayHeading } from '../history/DayHeading';
import { HistoryRow } from '../history/HistoryRow';

interface AuditTrailListProps extends Pick<
  FlashListProps<AuditEvent>,
  'ListFooterComponent' | 'onEndReached' | 'onRefresh' | 'refreshing'
> {
  events: AuditEvent[];
}

export function AuditTrailList({ events, ...listProps }: AuditTrailListProps) {
  const navigation = useNavigation();
  const caseIds = [...new Set(events.flatMap(event => event.caseId ?? []))];
  const cases = useLocalQuery(['auditTrailCases', caseIds], database =>
    listCases(database, caseIds),
  );

  function renderEvent({ item: event, index }: ListRenderItemInfo<AuditEvent>) {
    const caseRow = findById(cases ?? [], event.caseId);
    const link = caseRow && {
      label: joinDetails([caseRow.reference, caseRow.title]),
      onPress: () => navigation.navigate('CaseDetail', { caseId: caseRow.id, section: 'history' }),
    };
    return (
      <View style={styles.item}>
        {!areOnSameDay(event, events[index - 1]) && <DayHeading timestamp={event.at} />}
        <HistoryRow
          event={convertAuditEvent(event)}
          hasConnector={areOnSameDay(event, events[index + 1])}
          link={link}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={events}
      keyExtractor={event => String(event.eventIndex)}
      renderItem={renderEvent}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
});
