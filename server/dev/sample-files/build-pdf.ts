import { readFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import { PageSizes, PDFDocument } from 'pdf-lib';
import { FONT_PATH } from './font-path.js';

interface PdfPageContent {
  heading?: string;
  text?: string;
  /** A PNG that fills the page's width, as in a scan. */
  image?: Buffer;
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 44;

export async function buildPdf(pages: PdfPageContent[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const font = await document.embedFont(await readFile(FONT_PATH), { subset: true });
  for (const { heading = '', text = '', image } of pages) {
    const page = document.addPage(PageSizes.A5);
    const layout = { font, x: MARGIN, maxWidth: PAGE_WIDTH - 2 * MARGIN };
    page.drawText(heading, { ...layout, y: PAGE_HEIGHT - 72, size: 18 });
    page.drawText(text, { ...layout, y: PAGE_HEIGHT - 108, size: 13, lineHeight: 21 });
    if (image) {
      const png = await document.embedPng(image);
      page.drawImage(png, png.scaleToFit(PAGE_WIDTH, PAGE_HEIGHT));
    }
  }
  return Buffer.from(await document.save());
}
