import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseSelection } from '../../hooks/useCaseSelection';
import { useReassignCases } from '../../hooks/useReassignCases';
import { BottomBar, Button } from '../common';
import { AssigneeSheet } from './AssigneeSheet';

export function ReassignBar({ selection }: { selection: CaseSelection }) {
  const { t } = useTranslation('cases');
  const { caseIds, endSelection } = selection;
  const reassignCases = useReassignCases(endSelection);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <BottomBar>
      <Button
        icon="account-switch-outline"
        label={t('selection.reassign')}
        disabled={caseIds.length === 0}
        loading={reassignCases.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <AssigneeSheet
          title={t('selection.sheetTitle', { count: caseIds.length })}
          onSelect={assigneeId => reassignCases.mutate({ caseIds, assigneeId })}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </BottomBar>
  );
}
