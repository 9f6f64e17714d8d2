import path from 'node:path';
import { promisify } from 'node:util';
import { CatalogueError } from '@jurat/domain/errors';
import { MAX_MEDIA_BYTES } from '@jurat/domain/model/media';
import type { Request, Response } from 'express';
import multer from 'multer';

const MULTIPART_LIMITS = {
  fileSize: MAX_MEDIA_BYTES,
  fieldSize: 1024,
  fieldNestingDepth: 0,
  parts: 16,
};

/** The allowance for a body's boundaries, part headers and text fields. */
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function convertMultipartError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new CatalogueError('file_too_large');
  }
  // A failed system call is the server's fault; every other error describes the request's body.
  return error.syscall ? error : new CatalogueError('malformed_request');
}

/** Streams the multipart field `file` to `filePath`, and puts the text fields in `request.body`. */
export async function receiveUpload(
  request: Request,
  response: Response,
  filePath: string,
): Promise<void> {
  if (Number(request.get('Content-Length')) > MAX_MEDIA_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new CatalogueError('file_too_large');
  }
  const storage = multer.diskStorage({
    destination: path.dirname(filePath),
    filename: (_request, _file, callback) => callback(null, path.basename(filePath)),
  });
  const parseMultipart = promisify(multer({ storage, limits: MULTIPART_LIMITS }).single('file'));
  await parseMultipart(request, response).catch(error => {
    throw convertMultipartError(error);
  });
  if (!request.file) {
    throw new CatalogueError('file_empty');
  }
}
