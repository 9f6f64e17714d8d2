import type { Photo } from '@jurat/domain/model/media';
import { listActivityItems, type ActivityItem } from '../../database/activity';
import { listCaseIds } from '../../database/caseList';
import { listCaseSummaries, type CaseSummary } from '../../database/caseSummaries';
import { listPhotos } from '../../database/photos';
import type { SqlExecutor } from '../../platform/sqlite';
import type { ActivityScope } from '../../types/activity';
import { countScope, getActivityFilter, getCaseFilter } from './activityScope';

export type ActivityRow = { id: string } & (
  | { kind: 'case'; summary: CaseSummary; occurredAt?: string }
  | { kind: 'report'; item: ActivityItem }
  | { kind: 'photo'; item: ActivityItem; photo: Photo }
);

interface ActivityListRequest {
  memberId: string;
  scope: ActivityScope;
  limit: number;
}

async function listCaseRows(database: SqlExecutor, memberId: string, caseIds: string[]) {
  const summaries = await listCaseSummaries(database, memberId, caseIds);
  return summaries.map(summary => ({ kind: 'case' as const, id: summary.id, summary }));
}

async function listRows(
  database: SqlExecutor,
  { memberId, scope, limit }: ActivityListRequest,
): Promise<ActivityRow[]> {
  if ('status' in scope) {
    const caseIds = await listCaseIds(database, getCaseFilter(scope), 'dueDate', limit);
    return listCaseRows(database, memberId, caseIds);
  }
  const items = await listActivityItems(database, getActivityFilter(scope), limit);
  const caseIds = items.map(item => item.caseId);
  switch (scope.measure) {
    case 'opened':
    case 'closed': {
      const rows = await listCaseRows(database, memberId, caseIds);
      return rows.map((row, index) => ({ ...row, occurredAt: items[index]?.occurredAt }));
    }
    case 'reports':
      return items.map(item => ({ kind: 'report', id: item.id, item }));
    case 'photos': {
      const photos = await listPhotos(database, caseIds);
      const photosById = new Map(photos.map(photo => [photo.id, photo]));
      return items.flatMap(item => {
        const photo = photosById.get(item.id);
        return photo ? [{ kind: 'photo', id: item.id, item, photo }] : [];
      });
    }
  }
}

/** Loads the first `limit` items of `scope`, and how many it has in all. */
export async function loadActivityList(database: SqlExecutor, request: ActivityListRequest) {
  return {
    rows: await listRows(database, request),
    totalCount: await countScope(database, request.scope),
  };
}
