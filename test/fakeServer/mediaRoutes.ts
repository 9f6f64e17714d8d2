import { getWriteAccess } from '@jurat/domain/cases/access';
import { CatalogueError } from '@jurat/domain/errors';
import { MEDIA_KINDS, PHOTO_MIME_TYPE } from '@jurat/domain/model/media';
import { excludeDeleted, findById } from '@jurat/domain/model/rowSet';
import { idSchema, sha256Schema } from '@jurat/domain/validation/values';
import { Router } from 'express';
import multer from 'multer';
import sharp from 'sharp';
import { z } from 'zod';
import { computeSha256 } from '../helpers/apiClient';
import { appendAuditEvent, getRemovedAtByCaseId, markChanged } from './fakeFirm';
import {
  assertCaseVisible,
  getTimestamp,
  parseInput,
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

function requireWriteAccess(
  { fakeFirm, actor }: FakeMembership,
  caseId: string,
  receivedAt: string,
) {
  const caseRow = findById(fakeFirm.rows.cases, caseId);
  if (!caseRow) {
    throw new CatalogueError('case_not_found');
  }
  const removedAt = getRemovedAtByCaseId(fakeFirm, actor).get(caseId) ?? null;
  const access = getWriteAccess({ actor, caseRow, removedAt, receivedAt });
  if (access === 'none') {
    throw new CatalogueError('case_forbidden');
  }
  return access;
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
    const { id, caseId, kind, sha256 } = parseInput(uploadFieldsSchema, request.body);
    const receivedAt = getTimestamp(state);
    const access = requireWriteAccess(membership, caseId, receivedAt);
    const { photos, documents } = fakeFirm.rows;
    const item = kind === 'photo' ? findById(photos, id) : findById(documents, id);
    if (item?.caseId !== caseId) {
      throw new CatalogueError('item_not_found');
    }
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
        receivedAfterAccessEnded: access === 'evidence_only',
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
