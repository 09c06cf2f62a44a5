import type { DemoWorkspace } from './demo-workspace.js';
import { seedAgents } from './seed-agents.js';
import { seedBooking } from './seed-booking.js';
import type { SeedClient } from './seed-client.js';
import { seedEvents } from './seed-events.js';
import { seedKnowledge } from './seed-knowledge.js';
import { seedMcpTokens } from './seed-mcp-tokens.js';
import { seedNotes } from './seed-notes.js';
import { seedProjects } from './seed-projects.js';
import { seedRecordings } from './seed-recordings.js';
import { seedShares } from './seed-shares.js';

/** Fills the account of `owner` with a freelancer's workspace, dated from today, in the account's language. */
export async function seedDemoWorkspace(
  owner: SeedClient,
  collaborator: SeedClient,
): Promise<void> {
  await owner.sendRequest('PATCH', '/account', {
    name: owner.translateText(['Alex Rivera', 'Саша Орлова', 'Álex Rivera']),
    isOnboarded: true,
  });
  await collaborator.sendRequest('PATCH', '/account', {
    name: owner.translateText(['Maya Lin', 'Майя Ильина', 'Maya Lin']),
    isOnboarded: true,
  });
  const workspace: DemoWorkspace = { owner, collaborator, projectIds: await seedProjects(owner) };
  await seedNotes(workspace);
  await seedShares(workspace);
  await seedEvents(workspace);
  await seedKnowledge(workspace);
  await seedBooking(workspace);
  await seedRecordings(workspace);
  await seedAgents(workspace);
  await seedMcpTokens(workspace);
}
