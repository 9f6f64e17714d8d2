import type { Case } from '@jurat/domain/model/case';
import type { Visit } from '@jurat/domain/model/fieldRecords';
import type { Payload } from '@jurat/domain/mutations/schemas';
import { listVisits } from '../../database/visits';
import { isFreshLocationFix } from '../location/locationFreshness';
import type { Session } from '../session/session';
import { findOpenVisit } from './visitSelectors';

const LOCATION_TIMEOUT_MS = 30_000;

export const EMPTY_VISIT_FIELDS = {
  arrivalCoordinates: null,
  leftAt: null,
  enteredAfterwards: false,
  presentPartyIds: [],
  outcome: null,
  recipientPartyId: null,
  recipientCapacity: '',
};

/** An arrival or a departure that is saved, and that `locateVisitEvent` can give coordinates. */
export interface VisitEvent extends Omit<Payload<'visit.locate'>, 'coordinates'> {
  timestamp: string;
}

/** Returns the member's open visit instead of starting a second one. */
export function recordArrival(
  { platform, store, writer }: Session,
  { id: caseId, address }: Pick<Case, 'id' | 'address'>,
): Promise<VisitEvent> {
  const newVisit = {
    id: platform.createUuid(),
    caseId,
    address,
    arrivedAt: new Date().toISOString(),
  };
  return writer.commitMutations(async (queueMutation, transaction) => {
    const openVisit = findOpenVisit(await listVisits(transaction, [caseId]), store.memberId);
    if (!openVisit) {
      await queueMutation('visit.create', { ...EMPTY_VISIT_FIELDS, ...newVisit });
    }
    const { id, arrivedAt } = openVisit ?? newVisit;
    return { id, caseId, field: 'arrivalCoordinates', timestamp: arrivedAt };
  });
}

export async function recordDeparture(
  { writer }: Session,
  { id, caseId }: Pick<Visit, 'id' | 'caseId'>,
): Promise<VisitEvent> {
  const leftAt = new Date().toISOString();
  await writer.commitMutation('visit.end', {
    id,
    caseId,
    leftAt,
    departureCoordinates: null,
    enteredAfterwards: false,
  });
  return { id, caseId, field: 'departureCoordinates', timestamp: leftAt };
}

/** Runs after the save, so that neither the permission prompt nor a slow fix can lose the event. */
export async function locateVisitEvent(
  { platform, writer }: Session,
  { timestamp, ...target }: VisitEvent,
): Promise<void> {
  await platform.permissions.requestPermission('location');
  const fix = await platform.location.getLocationFix({ timeoutMs: LOCATION_TIMEOUT_MS });
  if (isFreshLocationFix(fix, Date.parse(timestamp))) {
    const { lat, lng, accuracyM } = fix;
    await writer.commitMutation('visit.locate', {
      ...target,
      coordinates: { lat, lng, accuracyM },
    });
  }
}
