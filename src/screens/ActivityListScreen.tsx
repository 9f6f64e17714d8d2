import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityListRow } from '../components/activity/ActivityListRow';
import { useScopeLabels } from '../components/activity/useScopeLabels';
import {
  EmptyState,
  Screen,
  ScrollScreen,
  SectionLabel,
  SkeletonRows,
  StackHeader,
} from '../components/common';
import { SPACING } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { loadActivityList } from '../services/activity/activityList';
import type { MainScreenProps } from '../types/navigation';

const PAGE_SIZE = 30;

export function ActivityListScreen({ navigation, route }: MainScreenProps<'ActivityList'>) {
  const { t } = useTranslation('activity');
  const { scope } = route.params;
  const { memberId } = useSession().store;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const request = { memberId, scope, limit };
  const list = useLocalQuery(['activityList', request], database =>
    loadActivityList(database, request),
  );
  const { title, subtitle, countLabel } = useScopeLabels(scope, list?.totalCount ?? 0);
  const header = <StackHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />;

  if (!list) {
    return (
      <ScrollScreen header={header}>
        <SkeletonRows rowCount={6} />
      </ScrollScreen>
    );
  }
  if (list.totalCount === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="chart-box-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.back'), variant: 'tonal', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  const hasMore = list.rows.length < list.totalCount;
  return (
    <Screen header={header}>
      <FlashList
        data={list.rows}
        keyExtractor={row => row.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ActivityListRow row={item} scope={scope} />
          </View>
        )}
        ListHeaderComponent={<SectionLabel label={countLabel} />}
        onEndReached={hasMore ? () => setLimit(list.rows.length + PAGE_SIZE) : undefined}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  item: { paddingTop: SPACING.sm },
});
