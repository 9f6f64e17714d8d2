import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CaseFilterBar } from '../components/cases/CaseFilterBar';
import { CaseList } from '../components/cases/CaseList';
import { CasesHeader } from '../components/cases/CasesHeader';
import { FirstSyncBanner } from '../components/cases/FirstSyncBanner';
import { NoCasesState } from '../components/cases/NoCasesState';
import { NoResultsState } from '../components/cases/NoResultsState';
import { ReassignBar } from '../components/cases/ReassignBar';
import { SelectionHeader } from '../components/cases/SelectionHeader';
import { Fab, Screen, ScrollScreen, SearchField, SkeletonRows } from '../components/common';
import { SyncBanner } from '../components/sync/SyncBanner';
import { SPACING } from '../constants/theme';
import { useCaseFilter } from '../hooks/useCaseFilter';
import { useCaseList } from '../hooks/useCaseList';
import { useCaseSelection } from '../hooks/useCaseSelection';
import type { TabParams } from '../types/navigation';

export function CasesScreen() {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Cases'>>();
  const { filter, sort, setSort, setChoices, searchText, setSearchText } = useCaseFilter();
  const { page, loadNextPage } = useCaseList(filter, sort);
  const selection = useCaseSelection(filter);

  // Depends on the `params` object, so that a second link to the same member applies again.
  useEffect(() => {
    if (params?.assigneeId) {
      setChoices({ assigneeId: params.assigneeId });
      setSearchText('');
    }
  }, [params, setChoices, setSearchText]);

  if (!page) {
    return (
      <ScrollScreen header={<CasesHeader />}>
        <SkeletonRows rowCount={7} />
      </ScrollScreen>
    );
  }

  const hasCases = !page.isStoreEmpty;
  const isSearchWithoutMatch = searchText !== '' && page.items.length === 0;
  const openCaseForm = () => navigation.navigate('CaseForm', {});
  const header = selection.isActive ? (
    <SelectionHeader selection={selection} />
  ) : (
    <CasesHeader
      onStartSelection={hasCases && selection.isAllowed ? selection.startSelection : undefined}
    />
  );
  const listHeader = (
    <>
      <SyncBanner />
      <FirstSyncBanner />
      {hasCases && (
        <CaseFilterBar
          filter={filter}
          counts={page.counts}
          sort={sort}
          onFilterChange={changes => setChoices(choices => ({ ...choices, ...changes }))}
          onSortChange={setSort}
        />
      )}
    </>
  );
  const emptyState = hasCases ? (
    <NoResultsState
      filter={page.filter}
      onReplaceFilter={setChoices}
      onClearSearch={() => setSearchText('')}
    />
  ) : (
    <NoCasesState onCreateCase={openCaseForm} />
  );

  return (
    <Screen header={header} footer={selection.isActive && <ReassignBar selection={selection} />}>
      {hasCases && (
        <View style={styles.search}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('searchPlaceholder')}
          />
        </View>
      )}
      <CaseList
        page={page}
        selection={selection}
        header={listHeader}
        emptyState={emptyState}
        onEndReached={loadNextPage}
      />
      {hasCases && !selection.isActive && !isSearchWithoutMatch && (
        <Fab label={t('newCase')} onPress={openCaseForm} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
