import sharp from 'sharp';
import { getItemLinkId, getKnowledgeAttachmentId } from '../../src/domain/knowledge.js';
import type { MediaKind } from '../../src/domain/media.js';
import { buildPdf } from '../sample-files/build-pdf.js';
import { buildWav } from '../sample-files/build-wav.js';
import { CONTRACT_PAGES } from './demo-contract.js';
import {
  type DemoBase,
  type DemoDocument,
  FLOOR_PLAN_SVG,
  RESEARCH_BASE,
  TRAINING_BASE,
  VENUE_NOTE,
  VENUES_BASE,
} from './demo-knowledge.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient, SeedText } from './seed-client.js';
import { uploadSeedFile } from './upload-seed-file.js';

const SITE_VISIT_DURATION_SEC = 24;

export async function seedKnowledge(workspace: DemoWorkspace): Promise<void> {
  await seedBase(workspace, TRAINING_BASE);
  await seedBase(workspace, RESEARCH_BASE);
  await seedVenueItems(workspace.owner, await seedBase(workspace, VENUES_BASE));
}

async function seedBase({ owner, projectIds }: DemoWorkspace, base: DemoBase): Promise<string> {
  const baseId = await owner.createRecord('/knowledge-bases', {
    name: owner.translateText(base.name),
    description: owner.translateText(base.description),
  });
  const targetId = projectIds[base.project];
  const attachmentId = getKnowledgeAttachmentId(baseId, 'project', targetId);
  await owner.sendRequest('PATCH', `/knowledge-attachments/${attachmentId}`, {
    baseId,
    targetType: 'project',
    targetId,
  });
  for (const { title, text } of base.textFiles) {
    await seedFileItem(owner, baseId, 'document', title, Buffer.from(owner.translateText(text)));
  }
  return baseId;
}

async function seedVenueItems(client: SeedClient, baseId: string): Promise<void> {
  const noteItemId = await seedNoteItem(client, baseId, VENUE_NOTE);
  const floorPlan = await sharp(Buffer.from(FLOOR_PLAN_SVG)).png().toBuffer();
  await seedFileItem(
    client,
    baseId,
    'image',
    ['Floor plan.png', 'План зала.png', 'Plano de la sala.png'],
    floorPlan,
  );
  const siteVisitId = await seedFileItem(
    client,
    baseId,
    'audio',
    ['Site visit.wav', 'Осмотр зала.wav', 'Visita al local.wav'],
    buildWav(SITE_VISIT_DURATION_SEC),
  );
  const contract = await buildPdf(
    CONTRACT_PAGES.map(({ heading, text }) => ({
      heading: client.translateText(heading),
      text: client.translateText(text),
    })),
  );
  const fromItemId = await seedFileItem(
    client,
    baseId,
    'document',
    ['Old Mill contract.pdf', 'Договор аренды.pdf', 'Contrato del Molino.pdf'],
    contract,
  );
  for (const toItemId of [siteVisitId, noteItemId]) {
    await client.sendRequest('PATCH', `/item-links/${getItemLinkId(fromItemId, toItemId)}`, {
      fromItemId,
      toItemId,
    });
  }
}

async function seedFileItem(
  client: SeedClient,
  baseId: string,
  type: MediaKind,
  fileName: SeedText,
  content: Buffer,
): Promise<string> {
  const title = client.translateText(fileName);
  const mediaId = await uploadSeedFile(client, title, content);
  return client.createRecord('/knowledge-items', { baseId, type, title, mediaId });
}

async function seedNoteItem(
  client: SeedClient,
  baseId: string,
  note: DemoDocument,
): Promise<string> {
  const title = client.translateText(note.title);
  const noteId = await client.createRecord('/notes', {
    title,
    blocks: [{ type: 'paragraph', text: client.translateText(note.text) }],
  });
  return client.createRecord('/knowledge-items', { baseId, type: 'note', title, noteId });
}
