import sharp from 'sharp';
import { DEMO_NOTES, type DemoBlock } from './demo-notes.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient } from './seed-client.js';
import { uploadSeedFile } from './upload-seed-file.js';

export async function seedNotes({ owner, projectIds }: DemoWorkspace): Promise<void> {
  for (const { title, project, editedDayOffset, blocks } of DEMO_NOTES) {
    await owner.createRecord('/notes', {
      title: owner.translateText(title),
      projectId: project && projectIds[project],
      blocks: await Promise.all(blocks.map(block => buildBlockFields(owner, block))),
      updatedAt: owner.getInstant(editedDayOffset, '08:15'),
    });
  }
}

async function buildBlockFields(
  client: SeedClient,
  { text, svg, ...fields }: DemoBlock,
): Promise<object> {
  return {
    ...fields,
    text: text && client.translateText(text),
    imageId: svg && (await uploadImage(client, svg)),
  };
}

async function uploadImage(client: SeedClient, svg: string): Promise<string> {
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return uploadSeedFile(client, 'floor-plan.png', png);
}
