import type { Photo } from '@jurat/domain/model/media';
import type { Queryable } from '../database/pool';

export async function listPhotos(
  database: Queryable,
  firmId: string,
  ids: string[],
): Promise<Photo[]> {
  const { rows } = await database.query<Photo>(
    `SELECT
       id, case_id AS "caseId", photo_number AS "photoNumber", caption, area_label AS "areaLabel",
       capture_source AS "captureSource", taken_at AS "takenAt", lat, lng,
       accuracy_m AS "accuracyM", size_bytes AS "sizeBytes", sha256, media_url AS "mediaUrl",
       author_id AS "authorId", created_at AS "createdAt", deleted_at AS "deletedAt"
     FROM photos
     WHERE firm_id = $1 AND id = ANY($2)`,
    [firmId, ids],
  );
  return rows;
}

export async function upsertPhotos(
  database: Queryable,
  firmId: string,
  photos: Photo[],
): Promise<void> {
  await database.query(
    `INSERT INTO photos (
       firm_id, id, case_id, photo_number, caption, area_label, capture_source, taken_at, lat,
       lng, accuracy_m, size_bytes, sha256, media_url, author_id, created_at, deleted_at
     )
     SELECT $1, * FROM json_to_recordset($2) AS input (
       id uuid, "caseId" uuid, "photoNumber" integer, caption text, "areaLabel" text,
       "captureSource" text, "takenAt" timestamptz, lat double precision, lng double precision,
       "accuracyM" double precision, "sizeBytes" integer, sha256 text, "mediaUrl" text,
       "authorId" uuid, "createdAt" timestamptz, "deletedAt" timestamptz
     )
     ON CONFLICT (id, firm_id) DO UPDATE SET
       caption = excluded.caption, area_label = excluded.area_label,
       media_url = excluded.media_url, deleted_at = excluded.deleted_at`,
    [firmId, JSON.stringify(photos)],
  );
}
