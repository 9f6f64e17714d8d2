import type { AuditEntry } from '@jurat/domain/model/audit';
import { findById } from '@jurat/domain/model/rowSet';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { HistoryEvent } from '../../services/history/historyEvents';
import { buildSentence } from './buildSentence';
import { describeChanges, getFieldLabel, type ChangeDescription } from './describeChanges';
import { formatTimestamp, type DescriptionContext } from './descriptionContext';

const LATE_RECEIPT_MINUTES = 15;

export interface EventDescription {
  sentence: string;
  /** What accompanies the sentence, such as a comment or the text of a note. */
  detail: string | undefined;
  changes: ChangeDescription[];
  /** When the server received the event; `null` unless that was well after it happened. */
  lateReceiptTime: string | null;
}

function getDetail(context: DescriptionContext, entry: AuditEntry): string | undefined {
  const { t, rows } = context;
  switch (entry.action) {
    case 'case.status_changed':
      return entry.comment;
    case 'case.withdrawn':
      return entry.reason;
    case 'note.created':
    case 'note.retracted':
      return findById(rows.notes, entry.noteId)?.text;
    case 'visit.created':
      return entry.outcome ? t(`common:serviceOutcome.${entry.outcome}`) : undefined;
    case 'firm.updated':
      return entry.fields.map(field => getFieldLabel(context, field)).join(', ');
    case 'export':
      if (entry.version) {
        return t('values.version', { version: entry.version });
      }
      return entry.caseCount ? t('common:caseCount', { count: entry.caseCount }) : undefined;
    default:
      return undefined;
  }
}

export function describeEvent(context: DescriptionContext, event: HistoryEvent): EventDescription {
  const { entry, at, receivedAt } = event;
  const isLate = receivedAt !== null && differenceInMinutes(receivedAt, at) >= LATE_RECEIPT_MINUTES;
  return {
    sentence: buildSentence(context, event),
    detail: getDetail(context, entry),
    changes: describeChanges(context, entry),
    lateReceiptTime: isLate ? formatTimestamp(context, receivedAt) : null,
  };
}
