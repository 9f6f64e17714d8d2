import type { Photo } from '@jurat/domain/model/media';
import type { SqlExecutor } from '../platform/sqlite';
import { insertRows } from './insertRows';
import { normaliseSearchText } from './searchText';

export async function listPhotos(database: SqlExecutor, caseIds: string[]): Promise<Photo[]> {
  return database.execute<Photo>(
    `SELECT id, case_id AS caseId, photo_number AS photoNumber, caption, area_label AS areaLabel,
            capture_source AS captureSource, taken_at AS takenAt, lat, lng,
            accuracy_m AS accuracyM, size_bytes AS sizeBytes, sha256, media_url AS mediaUrl,
            author_id AS authorId, created_at AS createdAt, deleted_at AS deletedAt
     FROM photos
     WHERE case_id IN (SELECT value FROM json_each(?))
     ORDER BY photo_number`,
    [JSON.stringify(caseIds)],
  );
}

export async function upsertPhotos(database: SqlExecutor, photos: Photo[]): Promise<void> {
  await insertRows(
    database,
    `INSERT OR REPLACE INTO photos (
       id, case_id, photo_number, caption, area_label, capture_source, taken_at, lat, lng,
       accuracy_m, size_bytes, sha256, media_url, author_id, created_at, deleted_at, search_text
     )`,
    photos.map(row => [
      row.id,
      row.caseId,
      row.photoNumber,
      row.caption,
      row.areaLabel,
      row.captureSource,
      row.takenAt,
      row.lat,
      row.lng,
      row.accuracyM,
      row.sizeBytes,
      row.sha256,
      row.mediaUrl,
      row.authorId,
      row.createdAt,
      row.deletedAt,
      normaliseSearchText(row.caption, row.areaLabel),
    ]),
  );
}
