import type { Money } from '@jurat/domain/model/fieldRecords';
import type { RowSet } from '@jurat/domain/model/rowSet';
import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n/createFormatters';

export const HISTORY_NAMESPACES = ['history', 'common', 'formats'] as const;

export interface DescriptionContext {
  t: TFunction<typeof HISTORY_NAMESPACES>;
  formatters: Formatters;
  formatAmount(amount: Money): string;
  getMemberName(memberId: string): string;
  /** Names the rows that events refer to by id. It can be empty. */
  rows: RowSet;
}

/** Never relative: "Today" would be ambiguous under the heading of another day. */
export function formatTimestamp({ t, formatters }: DescriptionContext, timestamp: string): string {
  return t('formats:dateAtTime', {
    day: formatters.formatShortDate(timestamp),
    time: formatters.formatTime(timestamp),
  });
}
