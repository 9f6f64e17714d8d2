import type { Coordinates, ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import { listCaseParties } from '../../database/caseParties';
import type { Session } from '../session/session';
import { findPartyByName } from './parties';
import { EMPTY_VISIT_FIELDS } from './visitRecording';

export interface Attempt {
  id: string;
  caseId: string;
  address: string;
  arrivedAt: string;
  arrivalCoordinates: Coordinates | null;
  enteredAfterwards: boolean;
  outcome: ServiceOutcome;
  /** An existing party, a typed name, or `null` if nobody was met. */
  recipient: { partyId: string } | { name: string } | null;
  recipientCapacity: string;
}

export function involvesAddressee(outcome: ServiceOutcome | null): boolean {
  return outcome === 'served_in_person' || outcome === 'refused';
}

/** Saves the attempt and, in the same transaction, a recipient who is not yet a case party. */
export function recordAttempt(
  { platform, writer }: Session,
  { recipient, ...visit }: Attempt,
): Promise<void> {
  const { caseId, outcome } = visit;
  return writer.commitMutations(async (queueMutation, transaction) => {
    async function findOrCreateParty(name: string): Promise<string> {
      const party = findPartyByName(await listCaseParties(transaction, [caseId]), name);
      if (party) {
        return party.id;
      }
      const id = platform.createUuid();
      const role = involvesAddressee(outcome) ? 'addressee' : 'other';
      await queueMutation('party.create', { id, caseId, name, role, address: '', phone: '' });
      return id;
    }

    const recipientPartyId =
      recipient &&
      ('partyId' in recipient ? recipient.partyId : await findOrCreateParty(recipient.name));
    await queueMutation('visit.create', { ...EMPTY_VISIT_FIELDS, ...visit, recipientPartyId });
  });
}
