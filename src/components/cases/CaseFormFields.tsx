import { canAssignTo } from '@jurat/domain/cases/permissions';
import { CASE_TYPES, type Case } from '@jurat/domain/model/case';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CASE_TYPE_APPEARANCE } from '../../constants/appearance';
import { useFirmContext } from '../../context/SessionContext';
import { useToday } from '../../hooks/useToday';
import { ChoiceGrid, Columns, FormTextField } from '../common';
import { AssigneeField } from './AssigneeField';
import type { CaseFormValues } from './caseFormValues';
import { ClientSuggestions } from './ClientSuggestions';
import { DueDateField } from './DueDateField';

interface CaseFormFieldsProps {
  form: UseFormReturn<CaseFormValues>;
  /** Undefined for a new case. */
  caseRow?: Case;
}

export function CaseFormFields({ form, caseRow }: CaseFormFieldsProps) {
  const { control, setFocus } = form;
  const { t } = useTranslation(['cases', 'common']);
  const { actor } = useFirmContext();
  const today = useToday();
  const { field: typeField } = useController({ control, name: 'type' });
  const typeOptions = CASE_TYPES.map(type => ({
    value: type,
    title: t(`common:caseType.${type}`),
    icon: CASE_TYPE_APPEARANCE[type].icon,
  }));

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('clientName')}
      />
      <ChoiceGrid
        label={t('form.type')}
        options={typeOptions}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <View>
        <FormTextField
          control={control}
          name="clientName"
          label={t('form.clientName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('address')}
        />
        <ClientSuggestions form={form} />
      </View>
      <FormTextField
        control={control}
        name="address"
        label={t('form.address')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Columns>
        <DueDateField control={control} minDate={caseRow?.creationDate ?? today} />
        <AssigneeField
          control={control}
          allowUnassigned={!caseRow?.assigneeId || canAssignTo(actor, null)}
        />
      </Columns>
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
      />
    </>
  );
}
