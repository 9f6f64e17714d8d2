import { isCaseEditable } from '@jurat/domain/cases/transitions';
import { useTranslation } from 'react-i18next';
import { CaseMenu } from '../components/caseDetail/CaseMenu';
import { CaseSectionList } from '../components/caseDetail/CaseSectionList';
import { CASE_SECTIONS } from '../components/caseDetail/caseSections';
import { CaseUnavailable } from '../components/caseDetail/CaseUnavailable';
import { BottomBar, Screen, ScrollScreen, SkeletonRows, StackHeader } from '../components/common';
import { useCaseHistory } from '../hooks/useCaseHistory';
import { useQueueStates } from '../hooks/useCaseRows';
import { useMarkCaseOpened } from '../hooks/useMarkCaseOpened';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { useRetainedCaseRows } from '../hooks/useRetainedCaseRows';
import type { MainScreenProps } from '../types/navigation';

export function CaseDetailScreen({ navigation, route }: MainScreenProps<'CaseDetail'>) {
  const { t } = useTranslation(['caseDetail', 'common']);
  const { caseId, section: sectionName = 'photos' } = route.params;
  const rows = useRetainedCaseRows(caseId);
  const queueStates = useQueueStates(caseId);
  const noteDraft = useNoteDraft(caseId);
  const history = useCaseHistory(caseId, sectionName === 'history');
  useMarkCaseOpened(caseId);
  const caseRow = rows?.cases[0];

  if (!rows || !queueStates) {
    return (
      <ScrollScreen header={<StackHeader title={t('title')} onBack={navigation.goBack} />}>
        <SkeletonRows />
      </ScrollScreen>
    );
  }
  if (!caseRow) {
    return <CaseUnavailable />;
  }

  const contents = { caseRow, rows, queueStates, noteDraft, history };
  const isEditable = isCaseEditable(caseRow);
  const { Actions } = CASE_SECTIONS[sectionName];
  return (
    <Screen
      header={
        <StackHeader
          title={caseRow.reference ?? t('common:pendingReference')}
          onBack={navigation.goBack}
          right={isEditable && <CaseMenu caseRow={caseRow} />}
        />
      }
      footer={
        isEditable && (
          <BottomBar>
            <Actions {...contents} />
          </BottomBar>
        )
      }
    >
      <CaseSectionList
        contents={contents}
        sectionName={sectionName}
        onSelectSection={section => navigation.setParams({ section })}
      />
    </Screen>
  );
}
