import { zodResolver } from '@hookform/resolvers/zod';
import type { Visit } from '@jurat/domain/model/fieldRecords';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { getCalendarDate } from '../../../services/calendar';
import { FormSheet } from '../../common';
import { DateTimeField } from './DateTimeField';
import { getLocalDateTime, getTimestamp } from './localDateTime';
import { usePastTimeSchema } from './usePastTimeSchema';

interface DepartureSheetProps {
  visit: Visit;
  onClose: () => void;
  /** Rendered under the field. */
  children?: ReactNode;
}

/** Asks for the departure time of a visit that was left open. */
export function DepartureSheet({ visit, onClose, children }: DepartureSheetProps) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  const { formatInlineDateTime } = useFormatters();
  const today = useToday();
  const arrival = getLocalDateTime(visit.arrivedAt);
  const departureSchema = usePastTimeSchema().refine(
    value => value > arrival,
    t('visit.departureNotAfterArrival'),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ departure: departureSchema })),
    defaultValues: { departure: arrival },
  });

  const endVisit = useAction(
    (leftAt: string) =>
      writer.commitMutation('visit.end', {
        id: visit.id,
        caseId: visit.caseId,
        leftAt,
        departureCoordinates: null,
        enteredAfterwards: true,
      }),
    { onSuccess: onClose },
  );

  return (
    <FormSheet
      title={t('visit.departureTitle')}
      subtitle={t('visit.departureHint', { time: formatInlineDateTime(visit.arrivedAt) })}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={endVisit.isPending}
      onSubmit={handleSubmit(({ departure }) => endVisit.mutate(getTimestamp(departure)))}
      onCancel={onClose}
    >
      <DateTimeField
        control={control}
        name="departure"
        label={t('visit.departure')}
        minDate={getCalendarDate(visit.arrivedAt)}
        maxDate={today}
      />
      {children}
    </FormSheet>
  );
}
