import { zodResolver } from '@hookform/resolvers/zod';
import { visitFieldsSchema } from '@jurat/domain/mutations/schemas';
import { useController, useForm } from 'react-hook-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useNewRowId } from '../../../hooks/useNewRowId';
import { useCaseRetention } from '../../../hooks/useRetainedCaseRows';
import { useToday } from '../../../hooks/useToday';
import { EMPTY_VISIT_FIELDS } from '../../../services/fieldRecords/visitRecording';
import { FormSheet } from '../../common';
import { AccessRemovedBanner } from '../AccessRemovedBanner';
import type { FieldRecords } from '../fieldRecords';
import { PresentPartiesField } from '../parties/PresentPartiesField';
import { DateTimeField } from './DateTimeField';
import { getLocalDateTime, getTimestamp } from './localDateTime';
import { usePastTimeSchema } from './usePastTimeSchema';

export function PastVisitSheet({
  records,
  onClose,
}: {
  records: FieldRecords;
  onClose: () => void;
}) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  useCaseRetention();
  const id = useNewRowId();
  const today = useToday();
  const pastTimeSchema = usePastTimeSchema();
  const schema = visitFieldsSchema
    .pick({ presentPartyIds: true })
    .extend({ arrival: pastTimeSchema, departure: pastTimeSchema })
    .refine(({ arrival, departure }) => departure > arrival, {
      path: ['departure'],
      error: t('visit.departureNotAfterArrival'),
    });
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      arrival: getLocalDateTime(),
      departure: getLocalDateTime(),
      presentPartyIds: [],
    },
  });
  const { field: presentField } = useController({ control, name: 'presentPartyIds' });
  const [isDepartureChosen, setIsDepartureChosen] = useState(false);

  const saveVisit = useAction(
    ({ arrival, departure, presentPartyIds }: z.output<typeof schema>) =>
      writer.commitMutation('visit.create', {
        ...EMPTY_VISIT_FIELDS,
        id,
        caseId: records.caseRow.id,
        address: records.caseRow.address,
        arrivedAt: getTimestamp(arrival),
        leftAt: getTimestamp(departure),
        presentPartyIds,
        enteredAfterwards: true,
      }),
    { onSuccess: onClose },
  );

  /** The date is picked once: the departure starts from the arrival until it is chosen itself. */
  function prefillDeparture(arrival: string) {
    if (!isDepartureChosen) {
      setValue('departure', arrival);
    }
  }

  return (
    <FormSheet
      title={t('visits.pastTitle')}
      subtitle={t('visit.pastHint')}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={saveVisit.isPending}
      onSubmit={handleSubmit(values => saveVisit.mutate(values))}
      onCancel={onClose}
    >
      <AccessRemovedBanner caseId={records.caseRow.id} />
      <DateTimeField
        control={control}
        name="arrival"
        label={t('visit.arrival')}
        maxDate={today}
        onChange={prefillDeparture}
      />
      <DateTimeField
        control={control}
        name="departure"
        label={t('visit.departure')}
        maxDate={today}
        onChange={() => setIsDepartureChosen(true)}
      />
      <PresentPartiesField
        records={records}
        value={presentField.value}
        onChange={presentField.onChange}
      />
    </FormSheet>
  );
}
