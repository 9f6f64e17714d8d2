import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../hooks/useMemberName';
import { SelectField } from '../common';
import { AssigneeSheet } from './AssigneeSheet';
import type { CaseFormValues } from './caseFormValues';

interface AssigneeFieldProps {
  control: Control<CaseFormValues>;
  allowUnassigned: boolean;
}

export function AssigneeField({ control, allowUnassigned }: AssigneeFieldProps) {
  const { t } = useTranslation(['cases', 'common']);
  const getMemberName = useMemberName();
  const { field } = useController({ control, name: 'assigneeId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={t('assignee.label')}
        value={field.value && getMemberName(field.value)}
        placeholder={t('common:unassigned')}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <AssigneeSheet
          value={field.value}
          allowUnassigned={allowUnassigned}
          onSelect={field.onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
