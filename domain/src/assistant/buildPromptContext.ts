import type { PromptContext } from '../api/assistant';
import { getInventoryTotal, getItemValue } from '../fieldRecords/inventoryTotal';
import { formatMoney, formatMoneySum } from '../fieldRecords/money';
import type { Case, FormerDetail } from '../model/case';
import type { Money } from '../model/fieldRecords';
import type { Letterhead, Member } from '../model/firm';
import { findById, type RowSet } from '../model/rowSet';
import { selectReportableRows } from '../reports/reportableRows';
import { formatReportDate, formatReportTime } from '../reports/reportFormats';
import type { TextRange } from '../reports/textAlignment';
import { formatPlaceholder, type PlaceholderValues } from './redaction/placeholders';
import { createRedactor } from './redaction/redactor';
import type { Entity } from './redaction/termIndex';

export interface CaseMaterial {
  caseRow: Case;
  /** The case's rows, deleted and retracted ones included. */
  rows: RowSet;
  firm: Pick<Letterhead, 'language' | 'timeZone'>;
  members: Pick<Member, 'displayName'>[];
}

function getFormerDetailLabel({ partyId, kind }: FormerDetail, { caseParties }: RowSet): string {
  if (partyId === null) {
    return kind === 'name' ? 'CLIENT' : 'ADDRESS';
  }
  const partyNumber = caseParties.findIndex(party => party.id === partyId) + 1;
  return kind === 'name' ? `PERSON_${partyNumber}` : `ADDRESS_${partyNumber}`;
}

/** A visit elsewhere than the case's address has a label of its own, numbered after the parties'. */
function getVisitAddressLabel({ caseRow, rows }: CaseMaterial, address: string): string {
  const firstVisitIndex = rows.visits.findIndex(visit => visit.address === address);
  return address === caseRow.address
    ? 'ADDRESS'
    : `ADDRESS_${rows.caseParties.length + firstVisitIndex + 1}`;
}

/** Deleted parties and former details are included, because a note can still mention them. */
function listEntities(material: CaseMaterial): Entity[] {
  const { caseRow, rows, members } = material;
  const entities: Entity[] = [
    { label: 'CLIENT', kind: 'name', value: caseRow.clientName },
    { label: 'ADDRESS', kind: 'address', value: caseRow.address },
    ...rows.caseParties.flatMap((party, index): Entity[] => [
      { label: `PERSON_${index + 1}`, kind: 'name', value: party.name },
      { label: `ADDRESS_${index + 1}`, kind: 'address', value: party.address },
    ]),
    ...rows.visits.map(({ address }): Entity => ({
      label: getVisitAddressLabel(material, address),
      kind: 'address',
      value: address,
    })),
    ...members.map((member, index): Entity => ({
      label: `MEMBER_${index + 1}`,
      kind: 'name',
      value: member.displayName,
    })),
    ...caseRow.formerDetails.map(detail => ({
      ...detail,
      label: getFormerDetailLabel(detail, rows),
    })),
  ];
  return entities.filter(entity => entity.value !== '');
}

/** Selects and redacts what the model may know of a case. An empty field is `undefined`. */
export function buildPromptContext(
  material: CaseMaterial,
  body: string,
  selection: TextRange | null,
): { promptContext: PromptContext; placeholderValues: PlaceholderValues } {
  const { caseRow, rows, firm } = material;
  const { notes, photos, caseParties, visits, inventoryItems } = selectReportableRows(rows);
  const { redactText, getPlaceholderValues } = createRedactor(
    listEntities(material),
    rows.caseParties.map(party => party.phone),
  );

  const formatTime = (timestamp: string) => ({
    date: formatReportDate(timestamp, firm),
    time: formatReportTime(timestamp, firm),
  });
  const formatValue = (value: Money | null) =>
    value ? formatMoney(value, firm.language) : undefined;
  const getPartyPlaceholder = (kind: 'PERSON' | 'ADDRESS', partyId: string) =>
    formatPlaceholder(`${kind}_${rows.caseParties.findIndex(party => party.id === partyId) + 1}`);
  const listPartyPlaceholders = (partyIds: (string | null)[]) =>
    rows.caseParties
      .filter(party => partyIds.includes(party.id))
      .map(party => getPartyPlaceholder('PERSON', party.id));

  const promptContext: PromptContext = {
    caseType: caseRow.type,
    client: caseRow.clientName ? formatPlaceholder('CLIENT') : undefined,
    address: caseRow.address ? formatPlaceholder('ADDRESS') : undefined,
    notes: notes.map(note => ({
      text: redactText(note.text),
      siteObservation: note.siteObservation,
      recordedAt: formatTime(note.createdAt),
    })),
    captions: photos.map(photo => ({
      photoNumber: photo.photoNumber,
      text: redactText(photo.caption),
      areaLabel: redactText(photo.areaLabel) || undefined,
    })),
    parties: caseParties.map(party => ({
      placeholder: getPartyPlaceholder('PERSON', party.id),
      role: party.role,
      addressPlaceholder: party.address ? getPartyPlaceholder('ADDRESS', party.id) : undefined,
    })),
    visits: visits.map(visit => ({
      addressPlaceholder: visit.address
        ? formatPlaceholder(getVisitAddressLabel(material, visit.address))
        : undefined,
      arrivedAt: formatTime(visit.arrivedAt),
      leftAt: visit.leftAt === null ? undefined : formatTime(visit.leftAt),
      enteredAfterwards: visit.enteredAfterwards,
      presentParties: listPartyPlaceholders(visit.presentPartyIds),
      outcome: visit.outcome ?? undefined,
      recipient: listPartyPlaceholders([visit.recipientPartyId])[0],
      recipientCapacity: redactText(visit.recipientCapacity) || undefined,
    })),
    inventoryItems: inventoryItems.map(item => ({
      description: redactText(item.description),
      quantity: item.quantity,
      serialNumber: redactText(item.serialNumber) || undefined,
      unitValue: formatValue(item.unitValue),
      totalValue: formatValue(getItemValue(item)),
      photoNumber: findById(photos, item.photoId)?.photoNumber,
    })),
    inventoryTotal:
      formatMoneySum(getInventoryTotal(inventoryItems).totals, firm.language) || undefined,
    body: redactText(body),
    selection: selection ? redactText(body, selection) : undefined,
  };
  return { promptContext, placeholderValues: getPlaceholderValues() };
}
