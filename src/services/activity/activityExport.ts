import type { i18n } from 'i18next';
import { listActivityItems, type ActivityItem } from '../../database/activity';
import { createFormatters } from '../../i18n/createFormatters';
import { selectLanguage } from '../../i18n/selectLanguage';
import type { SqlExecutor } from '../../platform/sqlite';
import { MEASURES, type Measure } from '../../types/activity';
import { getMonthPeriod, getTimestampRange, listWeeksOfMonth } from '../calendar';
import type { Session } from '../session/session';
import { getActivityFilter } from './activityScope';
import { escapeSpreadsheetText, formatCsv, type CsvRow } from './csv';

interface ActivityCsvOptions {
  /** `YYYY-MM`. */
  month: string;
  i18n: i18n;
  getAssigneeName: (assigneeId: string | null) => string;
}

type MeasuredItem = ActivityItem & { measure: Measure };

const ITEM_COLUMNS = [
  'activity',
  'date',
  'reference',
  'title',
  'client',
  'type',
  'assignee',
  'itemNumber',
] as const;

async function listMonthItems(database: SqlExecutor, month: string): Promise<MeasuredItem[]> {
  const period = getMonthPeriod(month);
  const itemLists: MeasuredItem[][] = [];
  for (const measure of MEASURES) {
    const newestFirst = await listActivityItems(database, getActivityFilter({ measure, period }));
    itemLists.push(newestFirst.map(item => ({ ...item, measure })).reverse());
  }
  return itemLists.flat();
}

function buildCountRow(label: string, items: MeasuredItem[]): CsvRow {
  const counts = MEASURES.map(measure => items.filter(item => item.measure === measure).length);
  return [escapeSpreadsheetText(label), ...counts];
}

function buildSummaryTables(items: MeasuredItem[], options: ActivityCsvOptions): CsvRow[] {
  const t = options.i18n.getFixedT(null, 'activity');
  const { formatDayRange, formatMonthYear } = createFormatters(options.i18n);
  const measureLabels = MEASURES.map(measure => t(`measure.${measure}`));
  const weekRows = listWeeksOfMonth(options.month).map(week => {
    const { startAt, endAt } = getTimestampRange(week);
    const weekItems = items.filter(item => item.occurredAt >= startAt && item.occurredAt < endAt);
    return buildCountRow(formatDayRange(week.firstDate, week.lastDate), weekItems);
  });
  const assigneeRows = [...new Set(items.map(item => item.assigneeId))].map(assigneeId => {
    const assigneeItems = items.filter(item => item.assigneeId === assigneeId);
    return buildCountRow(options.getAssigneeName(assigneeId), assigneeItems);
  });
  return [
    [t('csv.period'), ...measureLabels],
    buildCountRow(formatMonthYear(options.month), items),
    ...weekRows,
    [],
    [t('csv.assignee'), ...measureLabels],
    ...assigneeRows,
  ];
}

function buildItemTable(items: MeasuredItem[], options: ActivityCsvOptions): CsvRow[] {
  const t = options.i18n.getFixedT(null, ['activity', 'common']);
  const { formatPattern } = createFormatters(options.i18n);
  const itemRows = items.map(item => [
    t(`event.${item.measure}`),
    formatPattern(item.occurredAt, 'yyyy-MM-dd HH:mm'),
    escapeSpreadsheetText(item.reference ?? t('common:pendingReference')),
    escapeSpreadsheetText(item.title),
    escapeSpreadsheetText(item.clientName),
    t(`common:caseType.${item.type}`),
    escapeSpreadsheetText(options.getAssigneeName(item.assigneeId)),
    item.itemNumber,
  ]);
  return [ITEM_COLUMNS.map(column => t(`csv.${column}`)), ...itemRows];
}

/** Shares a CSV file of the month's counts, followed by every item that they count. */
export async function shareActivityCsv(
  { platform, store, exportAudit }: Session,
  options: ActivityCsvOptions,
): Promise<void> {
  const { month } = options;
  const items = await store.database.runTransaction(database => listMonthItems(database, month));
  const rows = [...buildSummaryTables(items, options), [], ...buildItemTable(items, options)];
  const path = `${platform.files.temporaryDirectory}/jurat-activity-${month}.csv`;
  await platform.files.writeText(path, formatCsv(rows, selectLanguage([options.i18n.language])));

  const caseCount = new Set(items.map(item => item.caseId)).size;
  await exportAudit.recordExport({ kind: 'activity_csv', caseCount });
  await platform.sharing.shareFile({ path, mimeType: 'text/csv' });
}
