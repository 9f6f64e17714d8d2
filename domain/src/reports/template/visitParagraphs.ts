import type { ServiceOutcome, Visit } from '../../model/fieldRecords';
import { findById } from '../../model/rowSet';
import { formatList, formatReportDate, formatReportTime, joinLines } from '../reportFormats';
import { formatNameAndRole } from './partyParagraphs';
import { joinSentences } from './prose';
import { describeOtherAuthor, type TemplateContext } from './templateContext';

function formatAddress({ phrases }: TemplateContext, address: string): string {
  return joinLines(address) || phrases.placeholders.address;
}

function describeArrival(context: TemplateContext, visit: Visit): string {
  const { rows, firm, phrases } = context;
  const date = formatReportDate(visit.arrivedAt, firm);
  const time = formatReportTime(visit.arrivedAt, firm);
  const previousVisit = rows.visits[rows.visits.indexOf(visit) - 1];
  return visit.address === previousVisit?.address
    ? phrases.laterArrival(date, time)
    : phrases.arrival(date, time, formatAddress(context, visit.address));
}

function formatPresentParties(context: TemplateContext, visit: Visit): string {
  const names = visit.presentPartyIds
    .flatMap(partyId => findById(context.allParties, partyId) ?? [])
    .map(party => formatNameAndRole(context, party));
  return formatList(names, context.firm.language);
}

function describeDeparture({ firm, phrases }: TemplateContext, visit: Visit): string {
  if (visit.leftAt === null) {
    return phrases.departure(phrases.placeholders.departureTime);
  }
  const date = formatReportDate(visit.leftAt, firm);
  const time = formatReportTime(visit.leftAt, firm);
  return date === formatReportDate(visit.arrivedAt, firm)
    ? phrases.departure(time)
    : phrases.laterDayDeparture(date, time);
}

function describeProvenance(context: TemplateContext, visit: Visit): string[] {
  return [
    visit.enteredAfterwards ? context.phrases.enteredAfterwards : '',
    describeOtherAuthor(context, visit.authorId),
  ];
}

function findRecipient({ rows, allParties }: TemplateContext, visit: Visit) {
  const addressees = rows.caseParties.filter(party => party.role === 'addressee');
  const isSoleAddresseeServed = visit.outcome === 'served_in_person' && addressees.length === 1;
  return visit.recipientPartyId === null && isSoleAddresseeServed
    ? addressees[0]
    : findById(allParties, visit.recipientPartyId);
}

function describeOutcome(context: TemplateContext, visit: Visit): string {
  const { outcomes, placeholders } = context.phrases;
  if (visit.outcome === null) {
    return placeholders.attemptOutcome;
  }
  return outcomes[visit.outcome](
    findRecipient(context, visit)?.name ?? placeholders.recipient,
    visit.recipientCapacity || placeholders.recipientCapacity,
  );
}

function describeUnrecordedArrival(context: TemplateContext): string {
  const { arrival, placeholders } = context.phrases;
  const address = formatAddress(context, context.caseRow.address);
  return arrival(placeholders.date, placeholders.arrivalTime, address);
}

export function writeVisits(context: TemplateContext): string[] {
  const { presentParties, departure, placeholders } = context.phrases;
  if (context.rows.visits.length === 0) {
    return [
      joinSentences([
        describeUnrecordedArrival(context),
        presentParties(placeholders.presentParties),
        departure(placeholders.departureTime),
      ]),
    ];
  }
  return context.rows.visits.map(visit =>
    joinSentences([
      describeArrival(context, visit),
      presentParties(formatPresentParties(context, visit) || placeholders.presentParties),
      visit.outcome ? describeOutcome(context, visit) : '',
      describeDeparture(context, visit),
      ...describeProvenance(context, visit),
    ]),
  );
}

/** An attempt often has no departure time and nobody present, so neither gets a placeholder. */
export function writeAttempts(context: TemplateContext): string[] {
  const { rows, phrases } = context;
  if (rows.visits.length === 0) {
    return [
      joinSentences([describeUnrecordedArrival(context), phrases.placeholders.attemptOutcome]),
    ];
  }
  return rows.visits.map((visit, index) => {
    const names = formatPresentParties(context, visit);
    const hasDuration = visit.leftAt !== null && visit.leftAt !== visit.arrivedAt;
    return joinSentences([
      phrases.attempt(index + 1),
      describeArrival(context, visit),
      names && phrases.presentParties(names),
      describeOutcome(context, visit),
      hasDuration ? describeDeparture(context, visit) : '',
      ...describeProvenance(context, visit),
    ]);
  });
}

/** Restates, with their dates, the attempts that ended in one of `outcomes`. */
export function writeDatedOutcomes(context: TemplateContext, outcomes: ServiceOutcome[]): string {
  const { rows, firm, phrases } = context;
  return joinSentences(
    rows.visits
      .filter(visit => visit.outcome !== null && outcomes.includes(visit.outcome))
      .flatMap(visit => [
        phrases.datedEvent(
          describeOutcome(context, visit),
          formatReportDate(visit.arrivedAt, firm),
          formatReportTime(visit.arrivedAt, firm),
        ),
        describeOtherAuthor(context, visit.authorId),
      ]),
  );
}
