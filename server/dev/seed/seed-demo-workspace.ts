import type { DemoWorkspace } from './demo-workspace.js';
import type { SeedClient } from './seed-client.js';
import { seedProjects } from './seed-projects.js';

/** Fills the account of `owner` with a freelancer's workspace, dated from today, in the account's language. */
export async function seedDemoWorkspace(
  owner: SeedClient,
  collaborator: SeedClient,
): Promise<DemoWorkspace> {
  await owner.sendRequest('PATCH', '/account', {
    name: owner.translateText(['Alex Rivera', 'Саша Орлова', 'Álex Rivera']),
    isOnboarded: true,
  });
  await collaborator.sendRequest('PATCH', '/account', {
    name: owner.translateText(['Maya Lin', 'Майя Лина', 'Maya Lin']),
    isOnboarded: true,
  });
  const workspace = { owner, collaborator, projectIds: await seedProjects(owner) };
  return workspace;
}
