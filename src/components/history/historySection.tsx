import type { RowSet } from '@jurat/domain/model/rowSet';
import { areOnSameDay, type HistoryEvent } from '../../services/history/historyEvents';
import type { CaseContents, CaseSection, CaseSectionItem } from '../caseDetail/caseSectionTypes';
import { SkeletonRows } from '../common';
import { AddNoteButton } from '../notes/AddNoteButton';
import { DayHeading } from './DayHeading';
import { HistoryNotice } from './HistoryNotice';
import { HistoryRow } from './HistoryRow';

const SKELETON_ITEM: CaseSectionItem = {
  key: 'historySkeleton',
  itemType: 'historySkeleton',
  element: <SkeletonRows rowCount={3} />,
};

function buildTimelineItems(events: HistoryEvent[], rows: RowSet): CaseSectionItem[] {
  const items: CaseSectionItem[] = [];
  events.forEach((event, index) => {
    if (!areOnSameDay(event, events[index - 1])) {
      const element = <DayHeading timestamp={event.at} />;
      items.push({ key: `day/${event.id}`, itemType: 'historyDay', element });
    }
    const hasConnector = areOnSameDay(event, events[index + 1]);
    const element = <HistoryRow event={event} rows={rows} hasConnector={hasConnector} />;
    items.push({ key: event.id, itemType: 'historyEvent', element });
  });
  return items;
}

function buildItems({ caseRow, history, rows }: CaseContents): CaseSectionItem[] {
  if (!history) {
    return [SKELETON_ITEM];
  }
  const timelineItems = buildTimelineItems(history.events, rows);
  // The whole history of a case that was never synced is on this phone.
  if (caseRow.reference !== null && (history.isOffline || history.error)) {
    const element = <HistoryNotice {...history} />;
    return [{ key: 'historyNotice', itemType: 'historyNotice', element }, ...timelineItems];
  }
  return history.isAwaitingDownload ? [...timelineItems, SKELETON_ITEM] : timelineItems;
}

/** Events cannot be written by hand, so the section's action adds a note. */
export const historySection: CaseSection = { buildItems, Actions: AddNoteButton };
