import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { canSendItem } from '../../services/syncQueue/queueActions';
import type { QueueItem } from '../../services/syncQueue/queueItems';
import { joinDetails } from '../common';

/** Returns functions that describe a queued item in the user's words. */
export function useQueueItemText() {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const { formatDateTime, formatFileSize } = useFormatters();

  function getTitle(item: QueueItem): string {
    if (item.kind === 'draft') {
      return t(`draftTitle.${item.draft.kind}`);
    }
    if (item.kind === 'recoveredFile') {
      return t(`recoveredTitle.${item.upload.kind}`);
    }
    const mutation = item.kind === 'mutation' ? item.entry.mutation : null;
    const toStatus = mutation?.type === 'case.transition' ? mutation.payload.toStatus : null;
    return t(`itemTitle.${item.type}`, {
      photo: item.photoNumber ? t('numberedPhoto', { number: item.photoNumber }) : t('photo'),
      status: toStatus ? t(`common:caseStatus.${toStatus}`) : '',
    });
  }

  function getCaseLabel({ caseRow }: QueueItem): string {
    return caseRow ? joinDetails([caseRow.reference, caseRow.title]) : t('queue.removedCase');
  }

  function getTimeAndSize({ createdAt, upload }: QueueItem): string {
    return joinDetails([
      createdAt && formatDateTime(createdAt),
      upload && formatFileSize(upload.sizeBytes),
    ]);
  }

  /** Returns `null` for an item that only waits for its turn or for a connection. */
  function getReason(item: QueueItem): string | null {
    switch (item.kind) {
      case 'draft':
        return t(canSendItem(item) ? 'reason.draft' : 'reason.draftTooLong');
      case 'recoveredFile':
        return t('reason.recoveredFile');
      case 'upload': {
        const { errorCode, state } = item.upload;
        if (errorCode && state === 'pending') {
          return t('reason.retrying');
        }
        return errorCode && t(`errors:${errorCode}`, { defaultValue: t('errors:unexpected') });
      }
      case 'mutation': {
        if (item.isBlocked && item.state === 'pending') {
          return t('reason.blocked');
        }
        // A newer server can send a code that this version of the app cannot translate.
        const { errorCode, errorMessage } = item.entry;
        return errorCode && t(`errors:${errorCode}`, { defaultValue: errorMessage ?? '' });
      }
    }
  }

  return { getTitle, getCaseLabel, getTimeAndSize, getReason };
}
