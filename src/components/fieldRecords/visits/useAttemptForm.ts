import { zodResolver } from '@hookform/resolvers/zod';
import { SERVICE_OUTCOMES, type CaseParty } from '@jurat/domain/model/fieldRecords';
import { nameSchema } from '@jurat/domain/validation/text';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { involvesAddressee, type Attempt } from '../../../services/fieldRecords/attemptRecording';
import { getLocalDateTime } from './localDateTime';
import { usePastTimeSchema } from './usePastTimeSchema';

export type AttemptForm = ReturnType<typeof useAttemptForm>;
export type AttemptValues = z.output<ReturnType<typeof useAttemptSchema>>;

function useAttemptSchema(hasAddressees: boolean) {
  const { t } = useTranslation('fieldRecords');
  return z
    .object({
      arrival: usePastTimeSchema().optional(),
      outcome: z.enum(SERVICE_OUTCOMES, t('attempts.outcomeRequired')),
      addresseeId: z.string().optional(),
      addresseeName: nameSchema,
      name: nameSchema,
      capacity: nameSchema,
    })
    .refine(({ outcome, name }) => outcome !== 'left_with_person' || name, {
      path: ['name'],
      error: 'required',
    })
    .refine(
      ({ outcome, addresseeId, addresseeName }) =>
        !involvesAddressee(outcome) || addresseeId || addresseeName,
      hasAddressees
        ? { path: ['addresseeId'], error: t('attempts.addresseeRequired') }
        : { path: ['addresseeName'], error: 'required' },
    );
}

/** The form has an `arrival` only for an attempt that is entered afterwards. */
export function useAttemptForm(addressees: CaseParty[], isEnteredAfterwards: boolean) {
  return useForm({
    resolver: zodResolver(useAttemptSchema(addressees.length > 0)),
    defaultValues: {
      arrival: isEnteredAfterwards ? getLocalDateTime() : undefined,
      outcome: undefined,
      addresseeId: addressees.length === 1 ? addressees[0]?.id : undefined,
      addresseeName: '',
      name: '',
      capacity: '',
    },
  });
}

/** Ignores what was typed for another outcome than the one finally chosen. */
export function getRecipientFields(
  values: AttemptValues,
): Pick<Attempt, 'recipient' | 'recipientCapacity'> {
  const { outcome, addresseeId, addresseeName, name, capacity } = values;
  if (outcome === 'left_with_person') {
    return { recipient: { name }, recipientCapacity: capacity };
  }
  const addressee = addresseeId ? { partyId: addresseeId } : { name: addresseeName };
  return { recipient: involvesAddressee(outcome) ? addressee : null, recipientCapacity: '' };
}
