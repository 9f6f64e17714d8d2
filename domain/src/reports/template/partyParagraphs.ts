import type { CaseParty } from '../../model/fieldRecords';
import { escapeHeadingMarkers } from '../reportBody';
import { formatList, joinLines } from '../reportFormats';
import { joinSentences, writeList } from './prose';
import type { TemplateContext } from './templateContext';

export function formatNameAndRole({ phrases }: TemplateContext, party: CaseParty): string {
  return party.role === 'other' ? party.name : `${party.name} (${phrases.roles[party.role]})`;
}

function appendAddress({ phrases }: TemplateContext, name: string, address: string): string {
  return address ? phrases.partyWithAddress(name, joinLines(address)) : name;
}

/** Somebody met on a visit, with no role or address to state, is named with that visit only. */
function isIncidentalParty({ rows }: TemplateContext, { id, role, address }: CaseParty): boolean {
  const isNamedByVisit = rows.visits.some(
    visit => visit.recipientPartyId === id || visit.presentPartyIds.includes(id),
  );
  return isNamedByVisit && role === 'other' && address === '';
}

function writePartyList(context: TemplateContext, introduction: string, parties: CaseParty[]) {
  return writeList(
    introduction,
    parties
      .filter(party => !isIncidentalParty(context, party))
      .map(party => appendAddress(context, formatNameAndRole(context, party), party.address)),
  );
}

export function writeInstruction({ caseRow, phrases }: TemplateContext): string {
  const description = escapeHeadingMarkers(caseRow.description);
  return joinSentences([
    phrases.instructedBy(caseRow.clientName || phrases.placeholders.client),
    phrases.instruction(description || phrases.placeholders.instruction),
  ]);
}

export function writeAllParties(context: TemplateContext): string {
  return writePartyList(context, context.phrases.partiesIntroduction, context.rows.caseParties);
}

/** Names the parties that have `mainRole` in a sentence, then lists the others. */
export function writePartiesByRole(
  context: TemplateContext,
  mainRole: 'addressee' | 'debtor',
): string[] {
  const { rows, firm, phrases } = context;
  const mainParties = rows.caseParties
    .filter(party => party.role === mainRole)
    .map(party => appendAddress(context, party.name, party.address));
  const names = formatList(mainParties, firm.language) || phrases.placeholders[mainRole];
  const otherParties = rows.caseParties.filter(party => party.role !== mainRole);
  return [
    joinSentences([mainRole === 'addressee' ? phrases.addressees(names) : phrases.debtors(names)]),
    writePartyList(context, phrases.otherPeopleIntroduction, otherParties),
  ];
}
