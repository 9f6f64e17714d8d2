import type { CaseParty, PartyRole } from '@jurat/domain/model/fieldRecords';
import { excludeDeleted } from '@jurat/domain/model/rowSet';
import { foldText } from '@jurat/domain/text/foldText';
import type { CaseType } from '@jurat/domain/model/case';

const MAIN_ROLES: Record<CaseType, PartyRole> = {
  finding: 'occupant',
  service: 'addressee',
  enforcement: 'debtor',
  other: 'other',
};

export function listPartiesByRole(parties: CaseParty[], role: PartyRole): CaseParty[] {
  return excludeDeleted(parties).filter(party => party.role === role);
}

/** Returns the role that a case of `caseType` is about, until one of `parties` has it. */
export function getDefaultRole(caseType: CaseType, parties: CaseParty[]): PartyRole {
  const mainRole = MAIN_ROLES[caseType];
  return listPartiesByRole(parties, mainRole).length === 0 ? mainRole : 'other';
}

export function findPartyByName(parties: CaseParty[], name: string): CaseParty | undefined {
  return excludeDeleted(parties).find(party => foldText(party.name) === foldText(name));
}
