import { STATUS_CODES } from 'node:http';
import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { MAX_JSON_BODY_BYTES } from '../domain/limits.js';
import { LIMIT_NAMES } from '../domain/tiers.js';
import { ApiError, type ErrorCode, STATUS_BY_ERROR_CODE } from './api-error.js';

export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  detail: z.string(),
  limit: z.enum(LIMIT_NAMES).optional(),
  retryAfterSec: z.int().optional(),
  isCodePending: z.boolean().optional().describe('The address already has a recent sign-in code'),
  isAccountDeleted: z.boolean().optional().describe('The session ended with its account'),
});

/** Renders every error as an RFC 9457 problem document. */
@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const { status, code, message, extensions } = convertToApiError(exception);
    if (code === 'internal_error') {
      this.logger.error(exception);
    }
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (code === 'unauthorized') {
      response.setHeader('WWW-Authenticate', 'Bearer');
    }
    if (typeof extensions.retryAfterSec === 'number') {
      response.setHeader('Retry-After', extensions.retryAfterSec);
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  }
}

function convertToApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  // Nest's router and Express's body parser both report their HTTP status in `status`.
  const status =
    exception instanceof Error && 'status' in exception ? Number(exception.status) : 500;
  switch (status) {
    case 400:
    case 415:
      return new ApiError('validation_failed', 'The request URL or body is malformed');
    case 404:
      return new ApiError('not_found', 'No route matches the request');
    case 413:
      return new ApiError(
        'body_too_large',
        `A JSON body must not exceed ${MAX_JSON_BODY_BYTES} bytes`,
      );
    default:
      return new ApiError('internal_error', 'The server failed to process the request');
  }
}
