import type { ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import type { Appearance } from '../../../constants/appearance';

const OUTCOME_APPEARANCE: Record<ServiceOutcome, Appearance> = {
  served_in_person: { icon: 'account-check-outline', colorVariant: 'green' },
  left_with_person: { icon: 'account-arrow-right-outline', colorVariant: 'green' },
  notice_left: { icon: 'mailbox-outline', colorVariant: 'amber' },
  no_answer: { icon: 'door-closed', colorVariant: 'grey' },
  refused: { icon: 'hand-back-right-outline', colorVariant: 'red' },
  not_at_address: { icon: 'map-marker-off-outline', colorVariant: 'grey' },
};
const VISIT_APPEARANCE: Appearance = { icon: 'map-marker-outline', colorVariant: 'teal' };

/** `outcome` is `null` for a visit that is not a service attempt. */
export function getOutcomeAppearance(outcome: ServiceOutcome | null): Appearance {
  return outcome ? OUTCOME_APPEARANCE[outcome] : VISIT_APPEARANCE;
}
