import type { ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import { listReportSections, type ReportSectionId } from '@jurat/domain/reports/reportSections';
import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import type { DemoCase, DemoInventoryItem, DemoVisit } from './demoCase';
import { getOfficeTime } from './officeTime';

const OUTCOME_SENTENCES: Record<ServiceOutcome, string> = {
  served_in_person: 'I handed the documents to the addressee in person.',
  left_with_person: 'I left the documents with a person who agreed to accept them.',
  notice_left: 'Nobody answered, and I left a notice of my visit.',
  no_answer: 'Nobody answered.',
  refused: 'The documents were refused.',
  not_at_address: 'I found no sign of the addressee, and did not serve the documents.',
};

function describeArrival(now: Date, visit: DemoVisit, address: string): string {
  const arrival = format(getOfficeTime(now, visit.day, visit.time), "d MMMM yyyy 'at' HH:mm");
  return [
    `On ${arrival}, I attended ${address}.`,
    ...(visit.presentPartyNames ?? []).map(name => `${name} was present and let me in.`),
    ...(visit.outcome ? [OUTCOME_SENTENCES[visit.outcome]] : []),
  ].join(' ');
}

function describeDeparture(now: Date, visit: DemoVisit): string {
  const leftAt = addMinutes(getOfficeTime(now, visit.day, visit.time), visit.durationMinutes);
  return `I left at ${format(leftAt, 'HH:mm')}, and drew up this report from my notes.`;
}

function describeRecipient({ recipient }: DemoVisit): string[] {
  return recipient
    ? [`The recipient was ${recipient.name}, ${recipient.capacity.toLowerCase()}.`]
    : [];
}

function describeInventoryItem({
  description,
  quantity,
  unitValuePounds,
}: DemoInventoryItem): string {
  const totalValue = (quantity * unitValuePounds).toLocaleString('en-GB');
  return `${description} × ${quantity}, estimated at £${totalValue}.`;
}

function listObservations(visits: DemoVisit[]): string[] {
  const photoObservations = visits
    .flatMap(visit => visit.photos ?? [])
    .flatMap((photo, index) => photo.observation?.replace(/\.$/, ` (Photo ${index + 1}).`) ?? []);
  return [...photoObservations, ...visits.flatMap(visit => visit.observations ?? [])];
}

/** Writes the case's report from its recorded facts. A section without any is left out. */
export function composeReportBody(demoCase: DemoCase, now: Date): string {
  const { clientName, address, description, parties = [], visits = [], statement } = demoCase;
  const arrivals = visits.map(visit => describeArrival(now, visit, address));
  const observations = listObservations(visits);
  const statements = statement ? [statement] : [];
  const task =
    demoCase.type === 'service' ? 'to serve the documents below.' : `as follows: “${description}”`;

  const paragraphsBySection: Partial<Record<ReportSectionId, string[]>> = {
    instruction: [`${clientName} instructed me ${task}`],
    parties: parties.map(debtor => `I acted for ${clientName} against ${debtor.name}.`),
    addressee: parties
      .filter(party => party.role === 'addressee')
      .map(party => `${party.name}, of ${address}.`),
    servedDocuments: [description],
    judgment: [description],
    attendance: arrivals,
    entry: arrivals,
    attempts: arrivals,
    stepsTaken: [...arrivals, ...observations],
    findings: observations,
    addressChecks: observations,
    outcome: observations,
    statements,
    paymentDemand: statements.map(answer => `I asked for payment in full. ${answer}`),
    mannerOfService: visits.flatMap(describeRecipient),
    inventory: visits.flatMap(visit => visit.inventoryItems ?? []).map(describeInventoryItem),
    closing: visits.slice(-1).map(visit => describeDeparture(now, visit)),
  };
  return listReportSections(demoCase.type, 'en')
    .flatMap(({ id, heading }) => {
      const paragraphs = paragraphsBySection[id] ?? [];
      return paragraphs.length > 0 ? `# ${heading}\n${paragraphs.join('\n\n')}` : [];
    })
    .join('\n\n');
}
