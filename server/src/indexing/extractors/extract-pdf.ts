import { extractText, getDocumentProxy } from 'unpdf';
import type { Extraction, ExtractionTask } from '../extraction.js';

const MAX_PAGE_COUNT = 2000;
/** A scanned page can carry this much text of its own, such as a page number or a scanner's stamp. */
const MAX_SCANNED_PAGE_TEXT_LENGTH = 50;

export async function extractPdf(task: ExtractionTask): Promise<Extraction> {
  const textLayer = await readTextLayer(task.content);
  const { passages = [] } = textLayer;
  const sparsePageIndexes = passages.flatMap(({ text }, index) =>
    text.length <= MAX_SCANNED_PAGE_TEXT_LENGTH ? [index] : [],
  );
  if (sparsePageIndexes.length === 0) {
    return textLayer;
  }
  const { recognizePdfPages } = await import('./recognize-pdf-pages.js');
  const recognizedTextByIndex = await recognizePdfPages(task, sparsePageIndexes);
  return {
    ...textLayer,
    passages: passages.map((passage, index) => {
      const text = recognizedTextByIndex.get(index) ?? '';
      return text.length > passage.text.length ? { ...passage, text } : passage;
    }),
  };
}

/** Returns one passage for every page. */
async function readTextLayer(content: Uint8Array): Promise<Extraction> {
  let pdf;
  try {
    // PDF.js detaches the buffer that it receives, and its warnings can quote the content.
    pdf = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 });
    const pageCount = pdf.numPages;
    if (pageCount > MAX_PAGE_COUNT) {
      return { pageCount, reason: 'too_large' };
    }
    const { text: pageTexts } = await extractText(pdf);
    return {
      pageCount,
      passages: pageTexts.map((text, index) => ({ text: text.trim(), page: index + 1 })),
    };
  } catch (error) {
    return { reason: (error as Error).name === 'PasswordException' ? 'encrypted' : 'corrupt' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
