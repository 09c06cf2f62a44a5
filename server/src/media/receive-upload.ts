import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { type StorageEngine } from 'multer';
import { ApiError } from '../common/api-error.js';
import { buildMultipartLimits, convertMultipartError } from '../common/multipart.js';
import { sanitizeText } from '../common/text.js';
import { MAX_FILE_BYTES, MAX_TITLE_LENGTH } from '../domain/limits.js';
import type { FileLocation, MediaStorage } from './media-storage.js';

const MALFORMED_BODY_DETAIL = 'The body must be multipart/form-data with one file in field "file"';

export interface ReceivedFile {
  fileName: string;
  declaredMime: string;
  bytes: number;
}

/** Streams the multipart field `file` to `location`. After an error, the caller deletes the partial file. */
export async function receiveUpload(
  request: Request,
  response: Response,
  storage: MediaStorage,
  location: FileLocation,
): Promise<ReceivedFile> {
  let pendingWrite: Promise<number> | undefined;
  const storageEngine: StorageEngine = {
    _handleFile: (_request, file, callback) => {
      pendingWrite = storage.writeFile(location, file.stream);
      pendingWrite.then(size => callback(null, { size }), callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
  const parser = multer({
    storage: storageEngine,
    limits: buildMultipartLimits(MAX_FILE_BYTES),
    defParamCharset: 'utf8',
  });
  try {
    await promisify(parser.single('file'))(request, response);
  } catch (parserError) {
    const writeError: unknown = await pendingWrite?.catch(error => error);
    throw writeError instanceof ApiError
      ? writeError
      : convertMultipartError(parserError, MAX_FILE_BYTES, MALFORMED_BODY_DETAIL);
  }
  if (!request.file) {
    throw new ApiError('validation_failed', MALFORMED_BODY_DETAIL);
  }
  return {
    fileName: sanitizeText(request.file.originalname.slice(-MAX_TITLE_LENGTH)),
    declaredMime: request.file.mimetype,
    bytes: request.file.size,
  };
}
