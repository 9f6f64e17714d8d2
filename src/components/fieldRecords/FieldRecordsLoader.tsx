import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useQueueStates } from '../../hooks/useCaseRows';
import { useRetainedCaseRows } from '../../hooks/useRetainedCaseRows';
import { CaseUnavailable } from '../caseDetail/CaseUnavailable';
import { ScrollScreen, SkeletonRows, StackHeader } from '../common';
import type { FieldRecords } from './fieldRecords';

interface FieldRecordsLoaderProps {
  caseId: string;
  renderScreen: (records: FieldRecords) => ReactNode;
}

export function LoadingScreen() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader title="" onBack={navigation.goBack} />}>
      <SkeletonRows />
    </ScrollScreen>
  );
}

export function FieldRecordsLoader({ caseId, renderScreen }: FieldRecordsLoaderProps) {
  const rows = useRetainedCaseRows(caseId);
  const queueStates = useQueueStates(caseId);
  if (!rows || !queueStates) {
    return <LoadingScreen />;
  }
  const [caseRow] = rows.cases;
  return caseRow ? renderScreen({ caseRow, rows, queueStates }) : <CaseUnavailable />;
}
