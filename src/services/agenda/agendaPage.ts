import type { ServiceOutcome } from '@jurat/domain/model/fieldRecords';
import { parseISO } from 'date-fns/parseISO';
import { listDeadlines, listPlannedVisits } from '../../database/agenda';
import { countCases, listCaseIds, type CaseFilter } from '../../database/caseList';
import { MAX_FILTER_COUNT } from '../../database/caseListPage';
import { listCaseSummaries, type CaseSummary } from '../../database/caseSummaries';
import { listVisits } from '../../database/visits';
import type { SqlExecutor } from '../../platform/sqlite';
import { getCalendarDate } from '../calendar';

/** Every date is `YYYY-MM-DD`. */
export interface AgendaRequest extends Pick<CaseFilter, 'assigneeId'> {
  memberId: string;
  today: string;
  startDate: string;
  overdueLimit: number;
  limit: number;
}

interface EntryKey {
  caseId: string;
  date: string;
  /** The time of a visit planned on `date`; `null` for a deadline alone. */
  visitAt: string | null;
}

export interface AgendaEntry extends EntryKey {
  summary: CaseSummary;
  /** Oldest first. */
  attempts: { arrivedAt: string; outcome: ServiceOutcome }[];
}

export interface AgendaPage {
  request: AgendaRequest;
  /** The overdue cases that were due before `startDate`. Later ones are in `entries`. */
  overdueEntries: AgendaEntry[];
  /** Stops just past `MAX_FILTER_COUNT`. */
  overdueCount: number;
  entries: AgendaEntry[];
  /** The date of the first entry past `limit`; `null` when there is none. */
  nextDate: string | null;
}

/** Returns more than `limit` keys if there are more. Only the first `limit + 1` have no gaps. */
async function listEntryKeys(
  database: SqlExecutor,
  { assigneeId, startDate, limit }: AgendaRequest,
): Promise<EntryKey[]> {
  const startAt = parseISO(startDate).toISOString();
  const visits = await listPlannedVisits(database, assigneeId, startAt, limit + 1);
  const deadlines = await listDeadlines(database, assigneeId, startDate, limit + 1);

  const visitKeys = visits.map(visit => ({ ...visit, date: getCalendarDate(visit.visitAt) }));
  const visitDatesByCaseId = new Map(visitKeys.map(key => [key.caseId, key.date]));
  const deadlineKeys = deadlines
    .filter(({ caseId, dueDate }) => visitDatesByCaseId.get(caseId) !== dueDate)
    .map(({ caseId, dueDate }) => ({ caseId, date: dueDate, visitAt: null }));

  const keys = [...visitKeys, ...deadlineKeys];
  const dates = [...new Set(keys.map(key => key.date))].sort();
  return dates.flatMap(date => keys.filter(key => key.date === date));
}

async function listCaseDetails(database: SqlExecutor, memberId: string, caseIds: string[]) {
  const summaries = await listCaseSummaries(database, memberId, caseIds);
  const serviceCaseIds = summaries.filter(({ type }) => type === 'service').map(({ id }) => id);
  const visits = await listVisits(database, serviceCaseIds);
  return summaries.map(summary => ({
    summary,
    attempts: visits
      .filter(visit => visit.caseId === summary.id && visit.retractedAt === null)
      .flatMap(({ arrivedAt, outcome }) => (outcome ? [{ arrivedAt, outcome }] : [])),
  }));
}

async function loadEntries(database: SqlExecutor, request: AgendaRequest) {
  const keys = await listEntryKeys(database, request);
  const pageKeys = keys.slice(0, request.limit);
  const caseIds = pageKeys.map(key => key.caseId);
  const caseDetails = await listCaseDetails(database, request.memberId, caseIds);
  const detailsByCaseId = new Map(caseDetails.map(details => [details.summary.id, details]));
  return {
    entries: pageKeys.flatMap(key => {
      const details = detailsByCaseId.get(key.caseId);
      return details ? [{ ...key, ...details }] : [];
    }),
    nextDate: keys[request.limit]?.date ?? null,
  };
}

async function loadOverdueEntries(database: SqlExecutor, request: AgendaRequest) {
  const { assigneeId, memberId, overdueLimit, startDate, today } = request;
  const overdueOn = startDate < today ? startDate : today;
  const filter: CaseFilter = { status: 'open', assigneeId, overdueOn, searchTerms: [] };
  const caseIds = await listCaseIds(database, filter, 'dueDate', overdueLimit);
  const caseDetails = await listCaseDetails(database, memberId, caseIds);
  return {
    overdueEntries: caseDetails.map(details => ({
      ...details,
      caseId: details.summary.id,
      date: details.summary.dueDate,
      visitAt: null,
    })),
    overdueCount: await countCases(database, filter, MAX_FILTER_COUNT + 1),
  };
}

/** Loads the overdue cases, then each day's planned visits and deadlines from `startDate`. */
export async function loadAgendaPage(
  database: SqlExecutor,
  request: AgendaRequest,
): Promise<AgendaPage> {
  return {
    request,
    ...(await loadOverdueEntries(database, request)),
    ...(await loadEntries(database, request)),
  };
}
