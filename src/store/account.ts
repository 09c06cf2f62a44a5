import type { ConsentCategory, Usage, User } from '../api/types';
import { buildUpdate, enqueueChanges, type Fields, type UpdateOptions } from './mutations';
import type { WorkspaceState, WorkspaceStore } from './workspaceStore';

export function selectUser({ records, userId }: WorkspaceState): User {
  const user = records.user.get(userId);
  if (!user) {
    throw new Error(`The store has no user record for userId ${userId}`);
  }
  return user;
}

export function selectUsage({ records, userId }: WorkspaceState): Usage | undefined {
  return records.usage.get(userId);
}

/** Whether to show AI controls: the user has AI on and the server has a model. */
export function selectIsAiAvailable(state: WorkspaceState): boolean {
  return selectUser(state).aiEnabled && state.capabilities?.ai === true;
}

export function updateUser(
  store: WorkspaceStore,
  fields: Fields<'user'>,
  options?: UpdateOptions<'user'>,
): void {
  enqueueChanges(store, [buildUpdate('user', store.getState().userId, fields, options)]);
}

export function grantConsent(store: WorkspaceStore, categories: ConsentCategory[]): void {
  const { aiConsentCategories } = selectUser(store.getState());
  updateUser(store, { aiConsentCategories: [...new Set([...aiConsentCategories, ...categories])] });
}
