import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import {
  Banner,
  BottomBar,
  EmptyState,
  joinDetails,
  ListGroupCell,
  Screen,
  StackHeader,
} from '../common';
import type { FieldRecords } from './fieldRecords';

interface RecordListScreenProps<Row> {
  records: FieldRecords;
  title: string;
  listRows: Row[];
  renderRow: (row: Row) => ReactNode;
  emptyState: { icon: IconName; title: string; message: string };
  /** Rendered above the list. */
  summary?: ReactNode;
  /** The buttons of the bottom bar, which an archived case does not have. */
  actions: ReactNode;
}

/** The screen that lists a case's parties, visits or inventory items in one card. */
export function RecordListScreen<Row extends { id: string }>({
  records: { caseRow, queueStates },
  title,
  listRows,
  renderRow,
  emptyState,
  summary,
  actions,
}: RecordListScreenProps<Row>) {
  const { t } = useTranslation(['fieldRecords', 'caseDetail']);
  const navigation = useNavigation();
  const { formatFullDate } = useFormatters();
  const archivedMessage =
    caseRow.archivedAt &&
    t('caseDetail:banners.archived', { date: formatFullDate(caseRow.archivedAt) });
  const openQueue = () => navigation.navigate('SyncQueue', { caseId: caseRow.id });

  const renderCell = ({ item, index }: ListRenderItemInfo<Row>) => (
    <ListGroupCell isFirst={index === 0} isLast={index === listRows.length - 1}>
      {renderRow(item)}
    </ListGroupCell>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      {archivedMessage && listRows.length > 0 ? (
        <Banner
          icon="archive-lock-outline"
          title={t('caseDetail:banners.readOnly')}
          message={archivedMessage}
        />
      ) : null}
      {listRows.some(row => queueStates[row.id] === 'failed') && (
        <Banner
          colorVariant="red"
          message={t('failed.message')}
          action={{ label: t('failed.action'), onPress: openQueue }}
        />
      )}
      {summary}
    </View>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={joinDetails([caseRow.reference, caseRow.title])}
          onBack={navigation.goBack}
        />
      }
      footer={isCaseEditable(caseRow) && <BottomBar>{actions}</BottomBar>}
    >
      <FlashList
        data={listRows}
        renderItem={renderCell}
        keyExtractor={row => row.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState {...emptyState} message={archivedMessage ?? emptyState.message} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  listHeader: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  empty: { paddingTop: SPACING.lg },
});
