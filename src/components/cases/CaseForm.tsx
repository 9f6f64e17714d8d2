import { zodResolver } from '@hookform/resolvers/zod';
import { hasErrorCode } from '@jurat/domain/errors';
import type { Case } from '@jurat/domain/model/case';
import { caseFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFirmContext } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Banner, BottomBar, Button, DiscardDialog, FormScreen } from '../common';
import { CaseFormFields } from './CaseFormFields';
import { getCaseValues, getNewCaseValues, type CaseFormValues } from './caseFormValues';

interface CaseFormProps {
  header: ReactNode;
  /** Undefined for a new case. The fields keep the values that it had when the form opened. */
  caseRow?: Case;
  saveCase: (values: CaseFormValues, initialValues: CaseFormValues) => Promise<unknown>;
  onSaved: () => void;
}

export function CaseForm({ header, caseRow, saveCase, onSaved }: CaseFormProps) {
  const { t } = useTranslation('cases');
  const { actor } = useFirmContext();
  const [initialValues] = useState(caseRow ? getCaseValues(caseRow) : getNewCaseValues(actor));
  const form = useForm({ resolver: zodResolver(caseFieldsSchema), defaultValues: initialValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  const save = useAction((values: CaseFormValues) => saveCase(values, initialValues), {
    onSuccess() {
      discardGuard.disableGuard();
      onSaved();
    },
    onError(message, error) {
      const fieldName = hasErrorCode(error, 'due_date_before_creation') ? 'dueDate' : 'root';
      form.setError(fieldName, { message });
    },
  });

  return (
    <FormScreen
      header={header}
      footer={
        <BottomBar>
          {errors.root?.message && <Banner colorVariant="red" message={errors.root.message} />}
          <Button
            label={t('form.submit')}
            loading={isSubmitting || save.isPending || save.isSuccess}
            onPress={form.handleSubmit(values => save.mutate(values))}
          />
        </BottomBar>
      }
    >
      <CaseFormFields form={form} caseRow={caseRow} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
