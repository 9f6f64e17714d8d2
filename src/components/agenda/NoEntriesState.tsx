import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { NoCasesState } from '../cases/NoCasesState';
import { EmptyState } from '../common';

interface NoEntriesStateProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoEntriesState({ isFiltered, onClearFilter }: NoEntriesStateProps) {
  const { t } = useTranslation(['agenda', 'cases']);
  const navigation = useNavigation();
  const { lastSyncedAt } = useSyncStatus();
  const openCaseForm = () => navigation.navigate('CaseForm', {});

  if (lastSyncedAt === null) {
    return <NoCasesState onCreateCase={openCaseForm} />;
  }
  return (
    <EmptyState
      compact
      icon="calendar-check-outline"
      title={t('empty.title')}
      message={t(isFiltered ? 'empty.filteredMessage' : 'empty.message')}
      action={
        isFiltered
          ? { label: t('empty.showEveryone'), variant: 'tonal', onPress: onClearFilter }
          : { label: t('cases:newCase'), icon: 'plus', onPress: openCaseForm }
      }
    />
  );
}
