import { zodResolver } from '@hookform/resolvers/zod';
import type { CaseParty } from '@jurat/domain/model/fieldRecords';
import { partyFieldsSchema } from '@jurat/domain/mutations/schemas';
import { joinLines } from '@jurat/domain/reports/reportFormats';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useNewRowId } from '../../../hooks/useNewRowId';
import { useCaseRetention } from '../../../hooks/useRetainedCaseRows';
import { getChangedValues } from '../../../services/changedValues';
import { getDefaultRole } from '../../../services/fieldRecords/parties';
import { FormSheet, FormTextField } from '../../common';
import { AccessRemovedBanner } from '../AccessRemovedBanner';
import { CaseAddressButton } from '../CaseAddressButton';
import type { FieldRecords } from '../fieldRecords';
import { RemovePartyButton } from './RemovePartyButton';
import { RoleField } from './RoleField';

interface PartySheetProps {
  records: FieldRecords;
  /** The party to edit; `undefined` adds one. */
  party?: CaseParty;
  onSaved?: (partyId: string) => void;
  onClose: () => void;
}

export function PartySheet({
  records: { caseRow, rows },
  party,
  onSaved,
  onClose,
}: PartySheetProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  useCaseRetention();
  const newPartyId = useNewRowId();
  const partyKey = { id: party?.id ?? newPartyId, caseId: caseRow.id };
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(partyFieldsSchema),
    defaultValues: {
      name: party?.name ?? '',
      role: party?.role ?? getDefaultRole(caseRow.type, rows.caseParties),
      address: party?.address ?? '',
      phone: party?.phone ?? '',
    },
  });
  const { field: roleField } = useController({ control, name: 'role' });

  const saveParty = useAction(
    (fields: z.output<typeof partyFieldsSchema>) =>
      party
        ? writer.commitMutation('party.update', { ...partyKey, ...getChangedValues(party, fields) })
        : writer.commitMutation('party.create', { ...partyKey, ...fields }),
    {
      onSuccess() {
        onSaved?.(partyKey.id);
        onClose();
      },
    },
  );

  return (
    <FormSheet
      title={t(party ? 'parties.edit' : 'parties.add')}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={saveParty.isPending}
      onSubmit={handleSubmit(fields => saveParty.mutate(fields))}
      onCancel={onClose}
    >
      {!party && <AccessRemovedBanner caseId={caseRow.id} />}
      <FormTextField
        control={control}
        name="name"
        label={t('parties.name')}
        autoFocus={!party}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      <FormTextField
        control={control}
        name="address"
        label={t('parties.address')}
        autoCapitalize="words"
      />
      {caseRow.address !== '' && watch('address') === '' && (
        <CaseAddressButton
          onPress={() => setValue('address', joinLines(caseRow.address), { shouldDirty: true })}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('parties.phone')}
        keyboardType="phone-pad"
      />
      {party && <RemovePartyButton party={party} visits={rows.visits} onRemoved={onClose} />}
    </FormSheet>
  );
}
