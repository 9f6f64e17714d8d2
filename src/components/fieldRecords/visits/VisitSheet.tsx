import { canRetractRecord } from '@jurat/domain/cases/permissions';
import { isCaseEditable } from '@jurat/domain/cases/transitions';
import type { Visit } from '@jurat/domain/model/fieldRecords';
import { zodResolver } from '@hookform/resolvers/zod';
import { visitFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useFirmContext, useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useMemberName } from '../../../hooks/useMemberName';
import {
  AppText,
  Banner,
  Button,
  DestructiveButton,
  DiscardDialog,
  FormTextField,
  Sheet,
} from '../../common';
import { CaseAddressButton } from '../CaseAddressButton';
import type { FieldRecords } from '../fieldRecords';
import { PresentPartiesField } from '../parties/PresentPartiesField';
import { useVisitTexts } from './useVisitTexts';
import { VisitChips } from './VisitChips';
import { VisitFacts } from './VisitFacts';

const editableFieldsSchema = visitFieldsSchema.pick({
  address: true,
  presentPartyIds: true,
  recipientCapacity: true,
});

interface VisitSheetProps {
  records: FieldRecords;
  visit: Visit;
  onClose: () => void;
}

export function VisitSheet({ records, visit, onClose }: VisitSheetProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  const { actor } = useFirmContext();
  const getMemberName = useMemberName();
  const { formatPresentParties, formatVisitName } = useVisitTexts(records);
  const { id, caseId, address, presentPartyIds, recipientCapacity } = visit;
  const isEditable = isCaseEditable(records.caseRow) && visit.retractedAt === null;
  const caseAddress = records.caseRow.address;
  const canEdit = isEditable && canRetractRecord(actor, visit);

  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: zodResolver(editableFieldsSchema),
    defaultValues: { address, presentPartyIds, recipientCapacity },
  });
  const { field: presentField } = useController({ control, name: 'presentPartyIds' });
  const guard = useSheetDiscardGuard(formState.isDirty, onClose);
  const updateVisit = useAction(
    (fields: z.output<typeof editableFieldsSchema>) =>
      writer.commitMutation('visit.update', { id, caseId, ...fields }),
    { onSuccess: onClose },
  );

  const footer = formState.isDirty ? (
    <Button
      label={t('common:actions.save')}
      loading={updateVisit.isPending}
      onPress={handleSubmit(fields => updateVisit.mutate(fields))}
    />
  ) : (
    <Button variant="neutral" label={t('common:actions.done')} onPress={onClose} />
  );

  return (
    <>
      <Sheet
        visible
        largeTitle
        title={formatVisitName(visit)}
        subtitle={t('visit.recordedBy', { name: getMemberName(visit.authorId) })}
        footer={footer}
        onClose={guard.requestClose}
      >
        <VisitChips records={records} visit={visit} />
        <VisitFacts records={records} visit={visit} canEdit={canEdit} />
        {!canEdit && presentPartyIds.length > 0 && <AppText>{formatPresentParties(visit)}</AppText>}
        {!canEdit && isEditable && <Banner icon="lock-outline" message={t('visit.authorOnly')} />}
        {canEdit && (
          <>
            {visit.outcome === 'left_with_person' && (
              <FormTextField
                control={control}
                name="recipientCapacity"
                label={t('attempts.capacity')}
              />
            )}
            <PresentPartiesField
              records={records}
              value={presentField.value}
              onChange={presentField.onChange}
            />
            <FormTextField
              control={control}
              name="address"
              label={t('visit.address')}
              autoCapitalize="words"
            />
            {caseAddress !== '' && watch('address') !== caseAddress && (
              <CaseAddressButton
                onPress={() => setValue('address', caseAddress, { shouldDirty: true })}
              />
            )}
            <DestructiveButton
              icon="format-strikethrough-variant"
              label={t('visit.retract.action')}
              dialog={{
                title: t('visit.retract.title'),
                message: t('visit.retract.message'),
                confirmLabel: t('visit.retract.confirm'),
              }}
              onConfirm={() => writer.commitMutation('visit.retract', { id, caseId })}
              onSuccess={onClose}
            />
          </>
        )}
      </Sheet>
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
