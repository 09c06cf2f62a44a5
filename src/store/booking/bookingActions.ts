import { v4 as createUuid } from 'uuid';
import { buildCreate, buildUpdate, enqueueChanges, type Fields } from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';

export type BookingLinkSettings = Required<Omit<Fields<'bookingLink'>, 'active' | 'deletedAt'>>;

/** Returns the link's id. Its `slug` and `url` are empty until the server has assigned them. */
export function createBookingLink(store: WorkspaceStore, settings: BookingLinkSettings): string {
  const linkId = createUuid();
  enqueueChanges(store, [
    buildCreate('bookingLink', linkId, { ...settings, active: true }, { slug: '', url: '' }),
  ]);
  return linkId;
}

export function updateBookingLink(
  store: WorkspaceStore,
  linkId: string,
  fields: Fields<'bookingLink'>,
): void {
  enqueueChanges(store, [buildUpdate('bookingLink', linkId, fields)]);
}
