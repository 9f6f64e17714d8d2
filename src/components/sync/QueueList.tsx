import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { QueueState } from '../../database/queuedItems';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { UnsavedPhotosBanner } from '../camera/UnsavedPhotosBanner';
import { useUnsavedPhotos } from '../camera/useUnsavedPhotos';
import { EmptyState, SectionLabel, SkeletonRows } from '../common';
import { QueueItemRow } from './QueueItemRow';
import { SyncBanner } from './SyncBanner';
import { SyncStatusCard } from './SyncStatusCard';

const SECTION_ORDER: QueueState[] = ['failed', 'pending'];

type ListEntry = QueueItem | { kind: 'heading'; key: QueueState; itemCount: number };

interface QueueListProps {
  caseId: string | undefined;
  /** `undefined` while loading. */
  items: QueueItem[] | undefined;
  onSelectItem: (item: QueueItem) => void;
}

function groupByState(items: QueueItem[]): ListEntry[] {
  return SECTION_ORDER.flatMap((state): ListEntry[] => {
    const sectionItems = items.filter(item => item.state === state);
    const itemCount = sectionItems.length;
    return itemCount > 0 ? [{ kind: 'heading', key: state, itemCount }, ...sectionItems] : [];
  });
}

export function QueueList({ caseId, items, onSelectItem }: QueueListProps) {
  const { t } = useTranslation('sync');
  const hasUnsavedPhotos = useUnsavedPhotos(caseId).length > 0;

  const renderEntry = ({ item: entry }: { item: ListEntry }) => (
    <View style={styles.entry}>
      {entry.kind === 'heading' ? (
        <SectionLabel
          label={t(`queue.${entry.key}`)}
          count={entry.itemCount}
          tone={entry.key === 'failed' ? 'red' : 'muted'}
        />
      ) : (
        <QueueItemRow item={entry} onPress={() => onSelectItem(entry)} />
      )}
    </View>
  );

  const emptyState = hasUnsavedPhotos ? null : (
    <View style={styles.empty}>
      <EmptyState
        icon="cloud-check-outline"
        colorVariant="green"
        title={t('queue.emptyTitle')}
        message={t(caseId ? 'queue.emptyCaseMessage' : 'queue.emptyMessage')}
      />
    </View>
  );

  return (
    <FlashList
      data={groupByState(items ?? [])}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.kind}
      // Otherwise a failure that is inserted at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <SyncStatusCard caseId={caseId} opensQueue={false} />
          <UnsavedPhotosBanner caseId={caseId} />
          <SyncBanner />
        </View>
      }
      ListEmptyComponent={items ? emptyState : <SkeletonRows rowCount={3} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  entry: { paddingBottom: SPACING.sm },
  empty: { paddingTop: SPACING.xxl },
});
