import { canManageCases } from '@jurat/domain/cases/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { AssigneeSheet } from '../cases/AssigneeSheet';
import { Button, ButtonRow } from '../common';
import { useAssignCase } from './useAssignCase';

/** A new case advances by being given an assignee. */
export function AssignmentButtons({ caseId }: { caseId: string }) {
  const { t } = useTranslation('caseDetail');
  const { actor } = useFirmContext();
  const assignCase = useAssignCase(caseId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ButtonRow>
        {actor.role !== 'clerk' && (
          <Button variant="tonal" label={t('takeOn')} onPress={() => assignCase(actor.id)} />
        )}
        {canManageCases(actor.role) && (
          <Button variant="tonal" label={t('assign')} onPress={() => setIsSheetVisible(true)} />
        )}
      </ButtonRow>
      {isSheetVisible && (
        <AssigneeSheet
          allowUnassigned={false}
          onSelect={assignCase}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
