import { pipeline } from 'node:stream/promises';
import { MEDIA_KINDS } from '@jurat/domain/model/media';
import { idSchema, sha256Schema } from '@jurat/domain/validation/values';
import { Router, type Response } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies';
import { getMember } from '../middleware/authentication';
import { openMedia, openThumbnail, type MediaDownload } from '../services/mediaDownload';
import { storeUpload } from '../services/mediaUpload';
import { hasSystemErrorCode } from '../storage/systemErrors';
import { removeAbandonedFiles, runWithTemporaryFile } from '../storage/temporaryFiles';
import { parseInput, parsePathId } from './parseInput';
import { receiveUpload } from './receiveUpload';

const uploadFieldsSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  kind: z.enum(MEDIA_KINDS),
  sha256: sha256Schema,
});

async function sendDownload(response: Response, download: MediaDownload): Promise<void> {
  response.set({
    'Content-Type': download.mimeType,
    'Content-Length': String(download.sizeBytes),
    // A browser must never run a script that an uploaded file contains.
    'Content-Disposition': 'attachment',
    'Content-Security-Policy': "default-src 'none'; sandbox",
  });
  try {
    await pipeline(download.stream, response);
  } catch (error) {
    // A cancelled download is not a server error.
    if (!hasSystemErrorCode(error, 'ERR_STREAM_PREMATURE_CLOSE')) {
      throw error;
    }
  }
}

export function createMediaRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post('/media', async (request, response) => {
    const member = getMember(request);
    const result = await runWithTemporaryFile(dependencies.mediaStorage, async temporaryPath => {
      await removeAbandonedFiles(dependencies.mediaStorage);
      await receiveUpload(request, response, temporaryPath);
      const fields = parseInput(uploadFieldsSchema, request.body);
      return storeUpload(dependencies, member, fields, temporaryPath);
    });
    response.json(result);
  });

  router.get('/media/:id', async (request, response) => {
    const mediaId = parsePathId(request.params.id);
    await sendDownload(response, await openMedia(dependencies, getMember(request), mediaId));
  });

  router.get('/media/:id/thumbnail', async (request, response) => {
    const mediaId = parsePathId(request.params.id);
    await sendDownload(response, await openThumbnail(dependencies, getMember(request), mediaId));
  });

  return router;
}
