import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import sharp from 'sharp';
import type { ExtractionTask } from '../extraction.js';
import { MAX_OCR_IMAGE_SIDE, recognizeText } from './recognize-text.js';

/** 300 dpi, the resolution that Tesseract recommends. */
const PIXELS_PER_POINT = 300 / 72;

/** Renders and recognizes the pages at `pageIndexes`, except those that draw nothing but text. */
export async function recognizePdfPages(
  { content, ocrDataDirectory }: ExtractionTask,
  pageIndexes: number[],
): Promise<Map<number, string>> {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(content).catch(() => undefined);
  if (!document) {
    // PDF.js repairs some files that PDFium refuses, and their text layer is still indexed.
    return new Map();
  }
  try {
    const textByIndex = new Map<number, string>();
    for (const index of pageIndexes) {
      const page = document.getPage(index);
      if ([...page.objects()].some(object => object.type !== 'text')) {
        textByIndex.set(index, await recognizeText(await renderPage(page), ocrDataDirectory));
      }
    }
    return textByIndex;
  } finally {
    document.destroy();
    library.destroy();
  }
}

async function renderPage(page: PDFiumPage): Promise<Buffer> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = Math.min(
    PIXELS_PER_POINT,
    MAX_OCR_IMAGE_SIDE / Math.max(originalWidth, originalHeight),
  );
  const { data, width, height } = await page.render({ scale, colorSpace: 'Gray' });
  return sharp(data, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}
