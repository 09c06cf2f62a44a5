import { beforeEach, expect, it } from 'vitest';
import { buildPdf } from '../../dev/sample-files/build-pdf.js';
import { buildWav } from '../../dev/sample-files/build-wav.js';
import { buildTextImage } from '../support/document-fixtures.js';
import { createTestBase } from '../support/test-base.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer({ OCR_DATA_DIRECTORY: '' });
let base;
beforeEach(async () => {
  base = await createTestBase(server);
});

async function searchBase(query) {
  await server.runDueJobs();
  return (await base.user.http.post('/search').send({ query, baseId: base.id })).body.results;
}

it('finds "invoice 4821" on page 2 of a scanned PDF', async () => {
  const pdf = await buildPdf([
    { image: await buildTextImage('Cover letter') },
    { image: await buildTextImage('invoice 4821') },
  ]);
  const item = await base.addFile('scan.pdf', pdf);

  expect(await searchBase('invoice 4821')).toMatchObject([{ entityId: item.id, page: 2 }]);
});

it('finds a spoken word at its second', async () => {
  await base.user.http.patch('/account').send({ aiConsentCategories: ['audio'] });
  const item = await base.addFile('visit.wav', buildWav(30));

  expect(await searchBase('deposit')).toMatchObject([{ entityId: item.id, startSec: 10 }]);
});

it.each([
  ['audio without consent', 'Studio visit.wav', buildWav(1)],
  ['a corrupt file', 'Studio contract.pdf', '%PDF-1.7'],
])('finds %s by title', async (_description, fileName, content) => {
  const item = await base.addFile(fileName, content);

  expect(await searchBase('studio')).toMatchObject([{ entityId: item.id }]);
});

it('finds an item by title before its file is uploaded', async () => {
  const media = await base.user.createRecord('/media');
  const item = await base.addItem({ title: 'Floor plan', mediaId: media.id });

  expect(await searchBase('floor')).toMatchObject([{ entityId: item.id }]);
});

it.each(['lunch', 'soup'])('finds a renamed item by "%s"', async query => {
  const item = await base.indexFile('menu.txt', 'Soup');

  await base.user.updateRecord('/knowledge-items', item.id, { title: 'Lunch' });

  expect(await searchBase(query)).toMatchObject([{ entityId: item.id, title: 'Lunch' }]);
});
