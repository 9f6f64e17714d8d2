import { getWriteAccess } from '@jurat/domain/cases/access';
import { CatalogueError } from '@jurat/domain/errors';
import { MEDIA_KINDS, PHOTO_MIME_TYPE } from '@jurat/domain/model/media';
import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { idSchema, sha256Schema } from '@jurat/domain/validation/values';
import { Router } from 'express';
import multer from 'multer';
import sharp from 'sharp';
import { z } from 'zod';
import { parseInput } from '../../server/src/routes/parseInput';
import { computeSha256 } from '../helpers/apiClient';
import { appendAuditEvent, markChanged } from './fakeFirm';
import {
  assertCaseVisible,
  getTimestamp,
  requireMembership,
  type FakeMembership,
  type FakeState,
} from './fakeState';

const THUMBNAIL_WIDTH = 32;

const uploadFieldsSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  kind: z.enum(MEDIA_KINDS),
  sha256: sha256Schema,
});

function requireUploadTarget(
  { fakeFirm, actor }: FakeMembership,
  { id, caseId, kind }: z.output<typeof uploadFieldsSchema>,
  receivedAt: string,
) {
  const { cases, photos, documents } = fakeFirm.rows;
  const caseRow = findById(cases, caseId);
  const item = kind === 'photo' ? findById(photos, id) : findById(documents, id);
  if (!caseRow || item?.caseId !== caseId) {
    throw new CatalogueError('item_not_found');
  }
  const hasFullAccess = getWriteAccess({ actor, caseRow, removedAt: null, receivedAt }) === 'full';
  if (!hasFullAccess && item.authorId !== actor.id) {
    throw new CatalogueError('case_forbidden');
  }
  return { item, hasFullAccess };
}

function readMedia(membership: FakeMembership, mediaId: string) {
  const { rows, contentByMediaId } = membership.fakeFirm;
  const item = findById(excludeDeleted([...rows.photos, ...rows.documents]), mediaId);
  const content = contentByMediaId.get(mediaId);
  if (!item || !content) {
    throw new CatalogueError('not_found');
  }
  assertCaseVisible(membership, item.caseId);
  return { content, mimeType: 'mimeType' in item ? item.mimeType : PHOTO_MIME_TYPE };
}

/** Checks an upload's access and hash. Only the real server inspects its content. */
export function createMediaRoutes(state: FakeState): Router {
  const router = Router();

  router.post('/media', multer().single('file'), (request, response) => {
    const membership = requireMembership(state, request);
    const { fakeFirm, actor } = membership;
    const fields = parseInput(uploadFieldsSchema, request.body);
    const { id, caseId, kind, sha256 } = fields;
    const receivedAt = getTimestamp(state);
    const { item, hasFullAccess } = requireUploadTarget(membership, fields, receivedAt);
    const content = request.file?.buffer;
    if (!content?.length) {
      throw new CatalogueError('file_empty');
    }
    if (sha256 !== item.sha256 || computeSha256(content) !== item.sha256) {
      throw new CatalogueError('file_hash_mismatch');
    }

    if (item.mediaUrl === null) {
      item.mediaUrl = `/media/${id}`;
      markChanged(fakeFirm, id);
      fakeFirm.contentByMediaId.set(id, content);
      appendAuditEvent(fakeFirm, {
        caseId,
        actorId: actor.id,
        entry: { action: 'media.uploaded', mediaId: id, kind, sha256 },
        receivedAt,
        receivedAfterAccessEnded: !hasFullAccess,
      });
    }
    response.json({ id, mediaUrl: item.mediaUrl });
  });

  router.get('/media/:id', (request, response) => {
    const { content, mimeType } = readMedia(requireMembership(state, request), request.params.id);
    response.type(mimeType).send(content);
  });

  router.get('/media/:id/thumbnail', async (request, response) => {
    const { content, mimeType } = readMedia(requireMembership(state, request), request.params.id);
    if (mimeType === 'application/pdf' || mimeType === 'image/heic') {
      throw new CatalogueError('not_found');
    }
    const thumbnail = await sharp(content).autoOrient().resize(THUMBNAIL_WIDTH).jpeg().toBuffer();
    response.type(PHOTO_MIME_TYPE).send(thumbnail);
  });

  return router;
}
