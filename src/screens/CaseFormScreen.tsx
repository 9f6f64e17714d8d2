import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CaseUnavailable } from '../components/caseDetail/CaseUnavailable';
import { CaseForm } from '../components/cases/CaseForm';
import type { CaseFormValues } from '../components/cases/caseFormValues';
import { ScrollScreen, SkeletonRows, StackHeader } from '../components/common';
import { useSession } from '../context/SessionContext';
import { showToast } from '../context/toast';
import { useCaseRows } from '../hooks/useCaseRows';
import { useNewRowId } from '../hooks/useNewRowId';
import { getChangedValues } from '../services/changedValues';
import type { MainScreenProps } from '../types/navigation';

function NewCaseForm() {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const { writer } = useSession();
  const caseId = useNewRowId();
  return (
    <CaseForm
      header={<StackHeader title={t('newCase')} backVariant="close" onBack={navigation.goBack} />}
      saveCase={values => writer.commitMutation('case.create', { id: caseId, ...values })}
      onSaved={() => navigation.dispatch(StackActions.replace('CaseDetail', { caseId }))}
    />
  );
}

function EditCaseForm({ caseId }: { caseId: string }) {
  const { t } = useTranslation('cases');
  const navigation = useNavigation();
  const { writer } = useSession();
  const rows = useCaseRows(caseId);
  const caseRow = rows?.cases[0];

  async function updateCase(values: CaseFormValues, initialValues: CaseFormValues) {
    const changedValues = getChangedValues(initialValues, values);
    if (Object.keys(changedValues).length > 0) {
      await writer.commitMutation('case.update', { id: caseId, ...changedValues });
      showToast({ type: 'success', message: t('form.saved') });
    }
  }

  const header = (
    <StackHeader
      title={t('form.editTitle')}
      subtitle={caseRow?.reference ?? undefined}
      backVariant="close"
      onBack={navigation.goBack}
    />
  );
  if (!rows) {
    return (
      <ScrollScreen header={header}>
        <SkeletonRows />
      </ScrollScreen>
    );
  }
  if (!caseRow) {
    return <CaseUnavailable />;
  }
  return (
    <CaseForm header={header} caseRow={caseRow} saveCase={updateCase} onSaved={navigation.goBack} />
  );
}

export function CaseFormScreen({ route }: MainScreenProps<'CaseForm'>) {
  const { caseId } = route.params;
  return caseId === undefined ? <NewCaseForm /> : <EditCaseForm caseId={caseId} />;
}
