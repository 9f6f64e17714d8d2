import { formatList, joinLines } from '@jurat/domain/reports/reportFormats';
import type { SnapshotVisit } from '@jurat/domain/reports/reportSnapshot';
import type { Block } from '../layout/pagination';
import { buildTitledTable, type Cell } from '../layout/tables';
import { formatCoordinates, formatDateAndTime, NO_VALUE } from './formats';
import type { RenderContext } from './renderContext';

/** Each visit prints its address, unless all took place at the one on the first page. */
function formatAddress({ snapshot }: RenderContext, visit: SnapshotVisit): string {
  const hasOneAddress = snapshot.visits.every(({ address }) => address === snapshot.address);
  return hasOneAddress ? '' : joinLines(visit.address);
}

function buildArrivalCell(context: RenderContext, visit: SnapshotVisit): Cell {
  const coordinates = formatCoordinates(context, visit.arrivalCoordinates);
  const provenance = visit.enteredAfterwards ? context.labels.enteredAfterwards : '';
  return {
    text: formatDateAndTime(context, visit.arrivedAt),
    detail: [formatAddress(context, visit), coordinates, provenance].filter(Boolean).join('\n'),
  };
}

function buildDepartureCell(context: RenderContext, visit: SnapshotVisit): Cell {
  if (visit.leftAt === null) {
    return { text: NO_VALUE };
  }
  return {
    text: formatDateAndTime(context, visit.leftAt),
    detail: formatCoordinates(context, visit.departureCoordinates),
  };
}

function formatPresentParties({ snapshot }: RenderContext, visit: SnapshotVisit): string {
  return formatList(visit.presentPartyNames, snapshot.letterhead.language);
}

function buildOutcomeCell(context: RenderContext, visit: SnapshotVisit): Cell {
  const { labels } = context;
  const capacity = visit.recipientCapacity && `(${visit.recipientCapacity})`;
  const recipient = [visit.recipientName, capacity].filter(Boolean).join(' ');
  const names = formatPresentParties(context, visit);
  return {
    strong: visit.outcome ? labels.outcomes[visit.outcome] : NO_VALUE,
    text: `${recipient}\n${names && labels.presentNames(names)}`,
  };
}

/** An attempt is usually a single moment, so a departure is a line of its time cell. */
function buildAttemptTimeCell(context: RenderContext, visit: SnapshotVisit): Cell {
  const arrival = buildArrivalCell(context, visit);
  if (visit.leftAt === null) {
    return arrival;
  }
  const departure = context.labels.departureTime(formatDateAndTime(context, visit.leftAt));
  return { ...arrival, detail: `${arrival.detail}\n${departure}` };
}

function buildAttemptTable(context: RenderContext): Promise<Block[]> {
  const { pdf, snapshot, labels } = context;
  return buildTitledTable(pdf, {
    title: labels.attempts,
    columns: [
      { title: labels.rowNumber, share: 0.04 },
      { title: labels.arrival, share: 0.48 },
      { title: labels.outcome, share: 0.48 },
    ],
    rows: snapshot.visits.map((visit, index) => [
      { text: String(index + 1) },
      buildAttemptTimeCell(context, visit),
      buildOutcomeCell(context, visit),
    ]),
  });
}

/** In a record of service, the visits are attempts. */
export function buildVisitTable(context: RenderContext): Promise<Block[]> {
  const { pdf, snapshot, labels } = context;
  if (snapshot.caseType === 'service') {
    return buildAttemptTable(context);
  }
  return buildTitledTable(pdf, {
    title: labels.visits,
    columns: [
      { title: labels.rowNumber, share: 0.04 },
      { title: labels.arrival, share: 0.31 },
      { title: labels.departure, share: 0.31 },
      { title: labels.presentParties, share: 0.34 },
    ],
    rows: snapshot.visits.map((visit, index) => [
      { text: String(index + 1) },
      buildArrivalCell(context, visit),
      buildDepartureCell(context, visit),
      visit.outcome
        ? buildOutcomeCell(context, visit)
        : { text: formatPresentParties(context, visit) || NO_VALUE },
    ]),
  });
}
