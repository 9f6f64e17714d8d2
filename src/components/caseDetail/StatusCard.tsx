import { Card } from '../common';
import { CaseFacts } from './CaseFacts';
import type { CaseContents } from './caseSection';
import { StatusProgress } from './StatusProgress';

export function StatusCard({ caseRow }: CaseContents) {
  return (
    <Card>
      <StatusProgress status={caseRow.status} />
      <CaseFacts caseRow={caseRow} />
    </Card>
  );
}
