import type { ItemKey, Share } from '../../src/shares/shares.dto.js';
import { PRICE_LIST_NOTE, STUDIO_PROJECT } from './demo-shares.js';
import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient } from './seed-client.js';
import { seedProject } from './seed-projects.js';

export async function seedShares({
  owner,
  collaborator,
  projectIds,
}: DemoWorkspace): Promise<void> {
  const studioId = await seedProject(collaborator, STUDIO_PROJECT);
  await seedAcceptedShare(collaborator, owner, { itemType: 'project', itemId: studioId }, 'editor');

  const noteId = await collaborator.createRecord('/notes', {
    title: collaborator.translateText(PRICE_LIST_NOTE.title),
    blocks: PRICE_LIST_NOTE.blocks.map(block => ({
      ...block,
      text: collaborator.translateText(block.text),
    })),
  });
  await seedAcceptedShare(collaborator, owner, { itemType: 'note', itemId: noteId }, 'viewer');

  const workshopKey: ItemKey = { itemType: 'project', itemId: projectIds.workshop };
  await seedAcceptedShare(owner, collaborator, workshopKey, 'editor');
  await owner.sendRequest('POST', '/shares', {
    ...workshopKey,
    email: 'print@daykeel.test',
    role: 'viewer',
  });
}

async function seedAcceptedShare(
  inviter: SeedClient,
  invitee: SeedClient,
  itemKey: ItemKey,
  role: Share['role'],
): Promise<void> {
  const { email } = invitee.session.user;
  const share = await inviter.sendRequest<Share>('POST', '/shares', { ...itemKey, email, role });
  await invitee.sendRequest('POST', `/shares/${share.id}/accept`);
}
