import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildPdf } from '../../dev/sample-files/build-pdf.js';
import { ExtractionPool } from '../../src/indexing/extraction-pool.js';
import {
  buildBlankPdf,
  buildDocx,
  buildPaddedDocx,
  buildPptx,
  buildTextImage,
  buildXlsx,
} from '../support/document-fixtures.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ OCR_DATA_DIRECTORY: '', LOG_LEVEL: 'silent' });
let base;
beforeEach(async () => {
  base = await createTestBase(server);
});
afterEach(() => vi.restoreAllMocks());

describe('PDF', () => {
  it('is extracted by page', async () => {
    const pdf = await buildPdf([{ text: 'Rooms' }, {}, { text: 'Залог 600' }]);

    expect(await base.indexFile('contract.pdf', pdf)).toMatchObject({
      indexStatus: 'ready',
      indexReason: null,
      mime: 'application/pdf',
      pageCount: 3,
      sections: [
        { text: 'Rooms', page: 1, startSec: null },
        { text: 'Залог 600', page: 3, startSec: null },
      ],
    });
  });

  it("recognizes a scanned page that has a scanner's stamp as text", async () => {
    const pdf = await buildPdf([
      { text: 'Scanned copy', image: await buildTextImage('invoice 4821') },
    ]);

    expect((await base.indexFile('scan.pdf', pdf)).text).toContain('invoice 4821');
  });
});

describe('Office files', () => {
  it('joins the runs of a DOCX paragraph and separates its lines', async () => {
    const docx = await buildDocx(
      '<w:p><w:r><w:t>Refund</w:t></w:r><w:r><w:t>able</w:t><w:br/><w:t>deposit</w:t></w:r></w:p><w:p><w:r><w:t>Price</w:t></w:r></w:p>',
    );

    expect((await base.indexFile('terms.docx', docx)).text).toBe('Refundable\ndeposit\nPrice');
  });

  it('separates DOCX words at a tab', async () => {
    const docx = await buildDocx(
      '<w:p><w:r><w:t>Tenant</w:t></w:r><w:r><w:tab/><w:t>Rivera</w:t></w:r></w:p>',
    );

    expect((await base.indexFile('terms.docx', docx)).text).toBe('Tenant\tRivera');
  });

  it('extracts every slide of a PPTX', async () => {
    const pptx = await buildPptx(['Agenda', 'Бюджет']);

    expect((await base.indexFile('deck.pptx', pptx)).text).toBe('Agenda\nБюджет');
  });

  it('separates the cells of an XLSX', async () => {
    const xlsx = await buildXlsx('Catering', 456);

    expect((await base.indexFile('budget.xlsx', xlsx)).text).toBe('Catering\t456');
  });
});

describe('images', () => {
  it('recognizes Spanish text', async () => {
    const png = await buildTextImage('La reunión es mañana');

    expect((await base.indexFile('board.png', png)).text).toBe('La reunión es mañana');
  });

  it('applies the EXIF orientation', async () => {
    const jpeg = await sharp(await buildTextImage('Parking permit'))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect((await base.indexFile('photo.jpg', jpeg)).text).toBe('Parking permit');
  });

  it('drops low-confidence output', async () => {
    const mirroredPng = await sharp(await buildTextImage('Parking garage regulations'))
      .flop()
      .toBuffer();

    expect(await base.indexFile('mirror.png', mirroredPng)).toMatchObject({
      indexStatus: 'ready',
      indexReason: 'no_text',
      text: '',
    });
  });
});

describe('files without searchable content', () => {
  const heicHeader = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const compoundFileHeader = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');

  it.each([
    ['encrypted.pdf', 'failed', 'encrypted', () => buildBlankPdf(1, { isEncrypted: true })],
    ['encrypted.docx', 'failed', 'encrypted', () => compoundFileHeader],
    ['truncated.pdf', 'failed', 'corrupt', () => '%PDF-1.7\n1 0 obj'],
    ['text.pdf', 'failed', 'corrupt', () => 'Access denied'],
    ['truncated.docx', 'failed', 'corrupt', async () => (await buildDocx('')).subarray(0, 80)],
    [
      'truncated.png',
      'failed',
      'corrupt',
      async () => (await buildTextImage('Text')).subarray(0, 200),
    ],
    ['2001-pages.pdf', 'failed', 'too_large', () => buildBlankPdf(2001)],
    ['over-500-mb-unpacked.docx', 'failed', 'too_large', () => buildPaddedDocx(500)],
    ['long.txt', 'failed', 'too_large', () => 'a'.repeat(10_000_001)],
    ['nested.html', 'failed', 'too_large', () => '<div>'.repeat(20_000)],
    ['blank.pdf', 'ready', 'no_text', () => buildBlankPdf(1)],
    ['photo.heic', 'ready', 'unsupported_format', () => heicHeader],
  ])('marks %s as %s with reason %s', async (fileName, indexStatus, indexReason, buildContent) => {
    expect(await base.indexFile(fileName, await buildContent())).toMatchObject({
      indexStatus,
      indexReason,
      sections: [],
    });
  });

  it('indexes the file queued after a corrupt one', async () => {
    await base.addFile('corrupt.pdf', '%PDF-1.7');

    expect((await base.indexFile('menu.txt', 'Soup')).indexStatus).toBe('ready');
  });

  it('fails with timeout when the extraction deadline passes', async () => {
    const item = await base.addFile('menu.txt', 'Soup');
    vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());

    expect(await base.getIndexedItem(item)).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'timeout',
    });
  });

  it('fails with internal_error when the last attempt throws', async () => {
    const item = await base.addFile('menu.txt', 'Soup');
    vi.spyOn(server.app.get(ExtractionPool), 'extractFile').mockRejectedValue(
      new Error('Scripted failure'),
    );
    await server.database.query(
      'SELECT graphile_worker.reschedule_jobs(array_agg(id), max_attempts => 1) FROM graphile_worker.jobs WHERE key = $1',
      [`index:${item.id}`],
    );

    expect(await base.getIndexedItem(item)).toMatchObject({
      indexStatus: 'failed',
      indexReason: 'internal_error',
    });
  });
});
