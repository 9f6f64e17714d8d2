import type { AgendaEntry, AgendaPage } from '../../services/agenda/agendaPage';

export interface EntryItem {
  entry: AgendaEntry;
  /** Whether the row opens or closes its day's card. */
  isFirst: boolean;
  isLast: boolean;
}

export type AgendaItem = { key: string } & (
  | { kind: 'overdueHeading' | 'moreOverdue' | 'emptyDay' }
  /** `count` is undefined for a day that continues on the next page. */
  | { kind: 'dayHeading'; date: string; count?: number }
  | ({ kind: 'entry' } & EntryItem)
);

function buildOverdueItems({ overdueEntries, overdueCount }: AgendaPage): AgendaItem[] {
  if (overdueCount === 0) {
    return [];
  }
  const items: AgendaItem[] = [{ kind: 'overdueHeading', key: 'overdueHeading' }];
  for (const entry of overdueEntries) {
    items.push({
      kind: 'entry',
      key: `overdue:${entry.caseId}`,
      entry,
      isFirst: true,
      isLast: true,
    });
  }
  if (overdueEntries.length < overdueCount) {
    items.push({ kind: 'moreOverdue', key: 'moreOverdue' });
  }
  return items;
}

function buildDayItems({ entries, nextDate }: AgendaPage, date: string): AgendaItem[] {
  const dayEntries = entries.filter(entry => entry.date === date);
  const heading = { kind: 'dayHeading', key: date, date } as const;
  if (dayEntries.length === 0) {
    return [heading, { kind: 'emptyDay', key: 'emptyDay' }];
  }
  return [
    { ...heading, count: date === nextDate ? undefined : dayEntries.length },
    ...dayEntries.map((entry, index) => ({
      kind: 'entry' as const,
      key: `${date}:${entry.caseId}`,
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  ];
}

/** Flattens `page` for a virtualised list. The chosen day has a heading even when it is empty. */
export function buildAgendaItems(page: AgendaPage): AgendaItem[] {
  const entryDates = page.entries.map(entry => entry.date);
  const dates = entryDates.length > 0 ? [...new Set([page.request.startDate, ...entryDates])] : [];
  return [...buildOverdueItems(page), ...dates.flatMap(date => buildDayItems(page, date))];
}
