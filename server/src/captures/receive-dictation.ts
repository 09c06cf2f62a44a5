import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../common/api-error.js';
import { type DictationRequest, dictationRequestSchema } from './smart-capture.dto.js';

/** Lower than the limit for stored files, because the audio is held in memory. */
const MAX_DICTATION_BYTES = 25 * 1024 * 1024;
const MALFORMED_BODY_DETAIL =
  'The body must be multipart/form-data with audio in field "file" and an optional ISO 639-1 code in field "language"';

const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: MAX_DICTATION_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file'),
);

export async function receiveDictation(
  request: Request,
  response: Response,
): Promise<DictationRequest> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('file_too_large', `file must not exceed ${MAX_DICTATION_BYTES} bytes (25 MB)`)
      : new ApiError('validation_failed', MALFORMED_BODY_DETAIL);
  }
  const fields = dictationRequestSchema.safeParse(request.body);
  if (!request.file?.size || !fields.success) {
    throw new ApiError('validation_failed', MALFORMED_BODY_DETAIL);
  }
  return { ...fields.data, file: new Blob([request.file.buffer]) };
}
