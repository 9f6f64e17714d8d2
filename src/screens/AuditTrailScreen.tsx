import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AuditTrailFilters } from '../components/auditTrail/AuditTrailFilters';
import { AuditTrailList } from '../components/auditTrail/AuditTrailList';
import { Banner, EmptyState, Screen, SkeletonRows, StackHeader } from '../components/common';
import { SPACING } from '../constants/theme';
import { useAction } from '../hooks/useAction';
import { useAuditTrail, type AuditTrailFilter } from '../hooks/useAuditTrail';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../hooks/useIsOnline';
import { UNBOUNDED_DATE_RANGE } from '../types/dateRange';
import type { MainScreenProps } from '../types/navigation';

export function AuditTrailScreen({ navigation }: MainScreenProps<'AuditTrail'>) {
  const { t } = useTranslation(['auditTrail', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState<AuditTrailFilter>(UNBOUNDED_DATE_RANGE);
  const trail = useAuditTrail(filter);
  const refresh = useAction(() => trail.refetch({ throwOnError: true }));
  const retryLabel = t('common:actions.retry');

  function loadNextPage() {
    if (trail.hasNextPage && !trail.isFetching) {
      void trail.fetchNextPage();
    }
  }

  function renderFooter() {
    if (trail.isFetchingNextPage) {
      return <SkeletonRows rowCount={1} />;
    }
    return trail.isFetchNextPageError ? (
      <Banner
        colorVariant="red"
        message={getErrorMessage(trail.error)}
        action={{ label: retryLabel, onPress: loadNextPage }}
      />
    ) : null;
  }

  function renderPlaceholder() {
    if (trail.data) {
      const action = { label: t('empty.clear'), onPress: () => setFilter(UNBOUNDED_DATE_RANGE) };
      return (
        <EmptyState
          icon="filter-off-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={action}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-off-outline"
          colorVariant="grey"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    }
    if (trail.error) {
      const action = { label: retryLabel, onPress: () => trail.refetch() };
      return (
        <EmptyState
          icon="cloud-alert-outline"
          colorVariant="red"
          title={t('failed')}
          message={getErrorMessage(trail.error)}
          action={action}
        />
      );
    }
    return <SkeletonRows rowCount={6} />;
  }

  return (
    <Screen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
      <AuditTrailFilters filter={filter} onChange={setFilter} />
      {trail.data?.length ? (
        <AuditTrailList
          events={trail.data}
          refreshing={refresh.isPending}
          onRefresh={() => refresh.mutate()}
          onEndReached={loadNextPage}
          ListFooterComponent={renderFooter()}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>{renderPlaceholder()}</ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: SPACING.lg },
});
