import { MulterError, type Options } from 'multer';
import { BYTES_PER_MB } from '../domain/limits.js';
import { ApiError } from './api-error.js';

/** For a body with one file and a few short fields. */
export function buildMultipartLimits(maxFileBytes: number): Options['limits'] {
  return { fileSize: maxFileBytes, files: 1, fields: 10, fieldSize: 1024 };
}

export function convertMultipartError(
  error: unknown,
  maxFileBytes: number,
  malformedBodyDetail: string,
): ApiError {
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(
        'file_too_large',
        `A file must not exceed ${maxFileBytes} bytes (${maxFileBytes / BYTES_PER_MB} MB)`,
      )
    : new ApiError('validation_failed', malformedBodyDetail);
}
