import type { CallToolResult } from '@modelcontextprotocol/server';
import { Logger } from '@nestjs/common';
import { ApiError, type ErrorCode } from '../common/api-error.js';

const logger = new Logger('McpTool');

const HINTS_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  validation_failed: 'Correct the arguments and call the tool again.',
  not_found: 'Take each id from list_projects, list_tasks, list_notes or search_knowledge.',
  forbidden: "Do not retry. The user can ask the project's owner for access or to make the change.",
};

/** The SDK would send the message of any exception to the client, so only an ApiError's is used. */
export function buildErrorResult(error: unknown): CallToolResult {
  if (error instanceof ApiError) {
    return buildResult(`${error.code}: ${error.message}. ${HINTS_BY_ERROR_CODE[error.code] ?? ''}`);
  }
  logger.error(error);
  return buildResult('internal_error: The server failed to process the call. Try again later.');
}

function buildResult(message: string): CallToolResult {
  return { isError: true, content: [{ type: 'text', text: message.trim() }] };
}
