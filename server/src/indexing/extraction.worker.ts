import type { Extraction, ExtractionTask } from './extraction.js';
import { getFileFormat } from './get-file-format.js';

export const EXTRACTION_WORKER_URL = import.meta.url;

const MAX_EXTRACTED_CHARACTER_COUNT = 10_000_000;

/** The entry point of an extraction thread. */
export default async function extractFile(task: ExtractionTask): Promise<Extraction> {
  const extraction = await runExtractor(task);
  const { passages = [] } = extraction;
  const characterCount = passages.reduce((sum, passage) => sum + passage.text.length, 0);
  return characterCount > MAX_EXTRACTED_CHARACTER_COUNT ? { reason: 'too_large' } : extraction;
}

// Dynamic imports keep each parser out of the main thread, and out of threads that never need it.
async function runExtractor(task: ExtractionTask): Promise<Extraction> {
  const format = getFileFormat(task);
  switch (format) {
    case 'pdf':
      return (await import('./extractors/extract-pdf.js')).extractPdf(task);
    case 'docx':
    case 'pptx':
    case 'xlsx':
      return (await import('./extractors/extract-office.js')).extractOffice(task, format);
    case 'html':
      return (await import('./extractors/extract-html.js')).extractHtml(task);
    case 'text':
      return (await import('./extractors/extract-plain-text.js')).extractPlainText(task);
    case 'image':
      return (await import('./extractors/extract-image.js')).extractImage(task);
    case undefined:
      return { reason: 'unsupported_format' };
  }
}
