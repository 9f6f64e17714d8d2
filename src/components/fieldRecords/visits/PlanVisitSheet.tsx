import { zodResolver } from '@hookform/resolvers/zod';
import type { Case } from '@jurat/domain/model/case';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useToday';
import { shiftDate } from '../../../services/calendar';
import { DestructiveButton, FormSheet } from '../../common';
import { DateTimeField } from './DateTimeField';
import { getLocalDateTime, getTimestamp } from './localDateTime';

const DEFAULT_TIME = '09:00';

export function PlanVisitSheet({
  caseRow: { id, plannedVisitAt },
  onClose,
}: {
  caseRow: Case;
  onClose: () => void;
}) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { writer } = useSession();
  const today = useToday();
  const futureTimeSchema = z
    .string()
    .refine(value => value >= getLocalDateTime(), t('plan.inPast'));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ plannedTime: futureTimeSchema })),
    defaultValues: {
      plannedTime: plannedVisitAt
        ? getLocalDateTime(plannedVisitAt)
        : `${shiftDate(today, 1)}T${DEFAULT_TIME}`,
    },
  });
  const savePlannedVisit = (timestamp: string | null) =>
    writer.commitMutation('case.planVisit', { id, plannedVisitAt: timestamp });
  const planVisit = useAction(savePlannedVisit, { onSuccess: onClose });

  return (
    <FormSheet
      title={t(plannedVisitAt ? 'plan.title' : 'plan.action')}
      subtitle={t('plan.hint')}
      submitLabel={t('common:actions.save')}
      hasChanges={formState.isDirty}
      isSubmitting={planVisit.isPending}
      onSubmit={handleSubmit(({ plannedTime }) => planVisit.mutate(getTimestamp(plannedTime)))}
      onCancel={onClose}
    >
      <DateTimeField
        control={control}
        name="plannedTime"
        label={t('plan.dateAndTime')}
        minDate={today}
      />
      {plannedVisitAt !== null && (
        <DestructiveButton
          icon="calendar-remove-outline"
          label={t('plan.cancel.action')}
          dialog={{
            title: t('plan.cancel.title'),
            message: t('plan.cancel.message'),
            confirmLabel: t('plan.cancel.action'),
            cancelLabel: t('plan.cancel.keep'),
          }}
          onConfirm={() => savePlannedVisit(null)}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
