import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../common/api-error.js';
import { buildMultipartLimits, convertMultipartError } from '../common/multipart.js';
import { type DictationRequest, dictationRequestSchema } from './smart-capture.dto.js';

/** Lower than the limit for stored files, because the audio is held in memory. */
const MAX_DICTATION_BYTES = 25 * 1024 * 1024;
const MALFORMED_BODY_DETAIL =
  'The body must be multipart/form-data with audio in field "file" and an optional ISO 639-1 code in field "language"';

const parseMultipartBody = promisify(
  multer({ limits: buildMultipartLimits(MAX_DICTATION_BYTES) }).single('file'),
);

export async function receiveDictation(
  request: Request,
  response: Response,
): Promise<DictationRequest> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    throw convertMultipartError(error, MAX_DICTATION_BYTES, MALFORMED_BODY_DETAIL);
  }
  const fields = dictationRequestSchema.safeParse(request.body);
  if (!request.file?.size || !fields.success) {
    throw new ApiError('validation_failed', MALFORMED_BODY_DETAIL);
  }
  return { ...fields.data, file: new Blob([request.file.buffer]) };
}
