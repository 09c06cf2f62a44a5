import got, { RequestError } from 'got';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';
import type { IndexReason } from '../domain/knowledge.js';
import type { SourceFile } from './extraction.js';

const MAX_PAGE_BYTES = 10 * 1024 * 1024;
const FETCH_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 5;
/** request-filtering-agent has no error class or code. */
const BLOCKED_ADDRESS_MESSAGE = 'is not allowed';
const PDF_SIGNATURE = '%PDF-';

/** The agents check the resolved address of every connection, so a redirect or DNS cannot reach a private one. */
export async function fetchLink(url: string): Promise<SourceFile | { reason: IndexReason }> {
  try {
    return await downloadPage(url);
  } catch (error) {
    const isBlocked =
      error instanceof RequestError && error.message.includes(BLOCKED_ADDRESS_MESSAGE);
    return { reason: isBlocked ? 'link_blocked' : 'link_unreachable' };
  }
}

async function downloadPage(url: string): Promise<SourceFile | { reason: IndexReason }> {
  const stream = got.stream(url, {
    agent: { http: globalHttpAgent, https: globalHttpsAgent },
    headers: {
      'user-agent': 'Mozilla/5.0 (compatible; Daykeel)',
      accept: 'text/html, application/pdf, */*;q=0.5',
    },
    maxRedirects: MAX_REDIRECT_COUNT,
    // got's own timeout restarts at each redirect.
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  const chunks: Buffer[] = [];
  let byteCount = 0;
  try {
    // Counted after decompression, since Content-Length can be absent or describe compressed data.
    for await (const chunk of stream) {
      byteCount += chunk.length;
      if (byteCount > MAX_PAGE_BYTES) {
        return { reason: 'too_large' };
      }
      chunks.push(chunk);
    }
  } finally {
    // got leaves a finished stream open, and the timeout would then raise an uncaught error on it.
    stream.destroy();
  }
  return buildSourceFile(Buffer.concat(chunks), stream.response?.headers['content-type']);
}

function buildSourceFile(content: Buffer, contentType = ''): SourceFile {
  const [mime = 'text/html'] = /^[\w.+-]+\/[\w.+-]+/.exec(contentType.toLowerCase()) ?? [];
  const [, charset] = /;\s*charset="?([\w-]+)/i.exec(contentType) ?? [];
  // Download links often serve a PDF as application/octet-stream.
  const isPdf = content.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE;
  return { content, mime: isPdf ? 'application/pdf' : mime, charset };
}
