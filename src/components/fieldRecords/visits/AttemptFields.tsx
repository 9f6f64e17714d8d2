import { SERVICE_OUTCOMES, type CaseParty } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { involvesAddressee } from '../../../services/fieldRecords/attemptRecording';
import { listPartiesByRole } from '../../../services/fieldRecords/parties';
import { ChoiceGrid, Columns, FilterPill, FormTextField, PillRow } from '../../common';
import { getOutcomeAppearance } from './outcomeAppearance';
import type { AttemptForm } from './useAttemptForm';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

interface AttemptFieldsProps {
  control: AttemptForm['control'];
  parties: CaseParty[];
}

function AddresseeField({ control, parties }: AttemptFieldsProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { field, fieldState } = useController({ control, name: 'addresseeId' });
  const addressees = listPartiesByRole(parties, 'addressee');
  if (addressees.length === 0) {
    return (
      <FormTextField
        control={control}
        name="addresseeName"
        label={t('attempts.addresseeName')}
        {...NAME_INPUT_PROPS}
      />
    );
  }
  return (
    <ChoiceGrid
      label={t('common:partyRole.addressee')}
      options={addressees.map(({ id, name }) => ({
        value: id,
        title: name,
        icon: 'account-outline',
      }))}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function RecipientFields({ control, parties }: AttemptFieldsProps) {
  const { t } = useTranslation('fieldRecords');
  const { field } = useController({ control, name: 'name' });
  const suggestedParties = excludeDeleted(parties).filter(party => party.role !== 'addressee');
  return (
    <>
      <Columns>
        <FormTextField
          control={control}
          name="name"
          label={t('parties.name')}
          {...NAME_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="capacity"
          label={t('attempts.capacity')}
          placeholder={t('attempts.capacityPlaceholder')}
        />
      </Columns>
      {suggestedParties.length > 0 && (
        <PillRow>
          {suggestedParties.map(({ id, name }) => (
            <FilterPill
              key={id}
              role="radio"
              icon="account-outline"
              label={name}
              selected={name === field.value}
              onPress={() => field.onChange(name)}
            />
          ))}
        </PillRow>
      )}
    </>
  );
}

export function AttemptFields(props: AttemptFieldsProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { field, fieldState } = useController({ control: props.control, name: 'outcome' });
  return (
    <>
      <ChoiceGrid
        label={t('attempts.outcome')}
        options={SERVICE_OUTCOMES.map(outcome => ({
          value: outcome,
          title: t(`common:serviceOutcome.${outcome}`),
          icon: getOutcomeAppearance(outcome).icon,
        }))}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {involvesAddressee(field.value) && <AddresseeField {...props} />}
      {field.value === 'left_with_person' && <RecipientFields {...props} />}
    </>
  );
}
