import { findById, type RowSet } from '@jurat/domain/model/rowSet';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ParseKeys } from 'i18next';
import type { HistoryEvent } from '../../services/history/historyEvents';
import { formatTimestamp, type DescriptionContext } from './descriptionContext';

/** The values that a sentence needs besides the entry's own fields. */
interface SentenceValues {
  variant?: string;
  member?: string;
  time?: string;
  photoNumber?: number;
  label?: string;
}

function getUploadValues(rows: RowSet, mediaId: string): SentenceValues {
  const photo = findById(rows.photos, mediaId);
  if (photo) {
    return { variant: 'photo', photoNumber: photo.photoNumber };
  }
  const caseDocument = findById(rows.documents, mediaId);
  return caseDocument ? { variant: 'document', label: caseDocument.label } : {};
}

function getSentenceValues(
  context: DescriptionContext,
  { entry, actorId, at }: HistoryEvent,
): SentenceValues {
  switch (entry.action) {
    case 'case.created':
    case 'case.reassigned':
      if (entry.assigneeId === null) {
        return {};
      }
      return entry.assigneeId === actorId
        ? { variant: 'self' }
        : { variant: 'colleague', member: context.getMemberName(entry.assigneeId) };
    case 'case.status_changed':
      return entry.fromStatus === 'review' && entry.toStatus === 'drafting'
        ? { variant: 'sentBack' }
        : { variant: entry.toStatus };
    case 'case.visit_planned':
      return entry.plannedVisitAt === null
        ? { variant: 'cancelled' }
        : { time: formatTimestamp(context, entry.plannedVisitAt) };
    case 'note.created':
      return entry.siteObservation ? { variant: 'siteObservation' } : {};
    case 'media.uploaded':
      return getUploadValues(context.rows, entry.mediaId);
    case 'report.finalise_failed':
      return { variant: entry.cause };
    case 'visit.created':
      if (entry.enteredAfterwards) {
        return { variant: 'afterwards', time: formatTimestamp(context, entry.arrivedAt) };
      }
      return entry.outcome === null ? {} : { variant: 'attempt' };
    case 'visit.ended':
      return differenceInMinutes(at, entry.leftAt) > 0
        ? { variant: 'afterwards', time: formatTimestamp(context, entry.leftAt) }
        : {};
    case 'assistant.requested':
      return { variant: entry.assistantAction };
    case 'export':
      return { variant: entry.kind };
    default:
      return 'memberId' in entry ? { member: context.getMemberName(entry.memberId) } : {};
  }
}

export function buildSentence(context: DescriptionContext, event: HistoryEvent): string {
  const { t, getMemberName } = context;
  const actor = event.actorId === null ? t('serverActor') : getMemberName(event.actorId);
  const { variant, ...values } = getSentenceValues(context, event);
  // The annotation makes an audit action without a sentence a compile error.
  const key: ParseKeys<'history'> = `sentences.${event.entry.action}`;
  return t(key, {
    context: variant,
    replace: { ...event.entry, ...values, actor },
    // A newer server can record an action that this version of the app does not know.
    defaultValue: t('unknownAction', { actor }),
  });
}
