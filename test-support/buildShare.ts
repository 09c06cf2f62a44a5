import { buildRecord } from './factories';

/** By default, the test user's unaccepted invitation of an editor to a project. */
export function buildShare(overrides) {
  return buildRecord({
    itemType: 'project',
    role: 'editor',
    ownerName: '',
    ownerEmail: 'ada@example.test',
    userId: null,
    userName: null,
    ...overrides,
  });
}
