import type { SeedClient } from './seed-client.js';
import type { DemoProjectIds } from './seed-projects.js';

/** What a feature's seed function builds on. */
export interface DemoWorkspace {
  owner: SeedClient;
  collaborator: SeedClient;
  projectIds: DemoProjectIds;
}
