import sharp from 'sharp';
import type { Media } from '../../src/media/media.dto.js';
import { DEMO_NOTES, type DemoBlock } from './demo-notes.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient } from './seed-client.js';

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
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(png)]), 'floor-plan.png');
  return (await client.sendRequest<Media>('POST', '/media', form)).id;
}
