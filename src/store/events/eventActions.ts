import { v4 as createUuid } from 'uuid';
import { EVENT_DEFAULTS } from '../../../server/src/domain/event-defaults';
import type { EventTimes } from '../../domain/events/eventTimes';
import {
  buildCreate,
  buildUpdate,
  enqueueChanges,
  type Fields,
  type UpdateOptions,
} from '../mutations';
import type { WorkspaceStore } from '../workspaceStore';

/** Returns the new event's id. Instants must be in the format of `Date.toISOString`. */
export function createEvent(
  store: WorkspaceStore,
  fields: EventTimes & Omit<Fields<'event'>, 'deletedAt'>,
  eventId = createUuid(),
  createdAt?: string,
): string {
  const { source, externalId, isReadOnly, ...defaults } = EVENT_DEFAULTS;
  enqueueChanges(
    store,
    [buildCreate('event', eventId, { ...defaults, ...fields }, { source, externalId, isReadOnly })],
    createdAt,
  );
  return eventId;
}

export function updateEvent(
  store: WorkspaceStore,
  eventId: string,
  fields: Fields<'event'>,
  options?: UpdateOptions<'event'>,
): void {
  enqueueChanges(store, [buildUpdate('event', eventId, fields, options)]);
}
