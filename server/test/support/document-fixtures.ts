import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import archiver from 'archiver';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import { FONT_PATH } from '../../dev/sample-files/font-path.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';

export function buildTextImage(text) {
  return sharp({ text: { text, font: 'DejaVu Serif', fontfile: FONT_PATH, dpi: 300, rgba: true } })
    .extend({ top: 100, bottom: 100, left: 100, right: 900, background: 'white' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}

export async function buildBlankPdf(pageCount, { isEncrypted = false } = {}) {
  const document = await PDFDocument.create();
  Array.from({ length: pageCount }, () => document.addPage());
  if (isEncrypted) {
    // An encryption dictionary that the empty password does not satisfy.
    const hash = PDFHexString.of('ab'.repeat(32));
    const { context } = document;
    context.trailerInfo.ID = context.obj([hash, hash]);
    context.trailerInfo.Encrypt = context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      O: hash,
      U: hash,
      P: -4,
    });
  }
  return document.save({ useObjectStreams: false });
}

function buildZip(contentByName) {
  const archive = archiver('zip');
  Object.entries(contentByName).forEach(([name, content]) => archive.append(content, { name }));
  archive.finalize();
  return buffer(archive);
}

/** `bodyXml` is WordprocessingML. */
export function buildDocx(bodyXml, extraContentByName = {}) {
  return buildZip({
    'word/document.xml': `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${bodyXml}</w:body></w:document>`,
    ...extraContentByName,
  });
}

/** An empty document with an additional entry that inflates to `paddingMb` of zeros. */
export function buildPaddedDocx(paddingMb) {
  const chunks = Array(paddingMb).fill(Buffer.alloc(1024 * 1024));
  return buildDocx('', { 'word/media/padding.bin': Readable.from(chunks) });
}

export function buildPptx(slideTexts) {
  const namespaces = `xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main"`;
  const slides = slideTexts.map((text, index) => [
    `ppt/slides/slide${index + 1}.xml`,
    `<p:sld ${namespaces}><p:cSld><p:spTree><p:sp><p:txBody><a:p><a:r><a:t>${text}</a:t></a:r></a:p></p:txBody></p:sp></p:spTree></p:cSld></p:sld>`,
  ]);
  return buildZip({
    'ppt/presentation.xml': `<p:presentation ${namespaces}/>`,
    ...Object.fromEntries(slides),
  });
}

/** One row of a text cell and a number cell. */
export function buildXlsx(text, number) {
  const namespace = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  return buildZip({
    'xl/workbook.xml': `<workbook ${namespace}><sheets><sheet name="Sheet1" sheetId="1"/></sheets></workbook>`,
    'xl/sharedStrings.xml': `<sst ${namespace}><si><t>${text}</t></si></sst>`,
    'xl/worksheets/sheet1.xml': `<worksheet ${namespace}><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c><c r="B1"><v>${number}</v></c></row></sheetData></worksheet>`,
  });
}
