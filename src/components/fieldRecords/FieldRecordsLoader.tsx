import type { ReactNode } from 'react';
import { useQueueStates } from '../../hooks/useCaseRows';
import { useRetainedCaseRows } from '../../hooks/useRetainedCaseRows';
import { CaseUnavailable } from '../caseDetail/CaseUnavailable';
import type { FieldRecords } from './fieldRecords';
import { LoadingScreen } from './LoadingScreen';

interface FieldRecordsLoaderProps {
  caseId: string;
  renderScreen: (records: FieldRecords) => ReactNode;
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
