import { EVENT_FIELD_GROUPS, getFieldGroup } from '../domain/field-groups.js';
import type { Event } from '../events/events.dto.js';
import type { FieldChanges, Stored } from '../records/merge-fields.js';
import type { EventLink } from './google-event-links.repository.js';
import {
  listChangedFields,
  type SyncedFieldName,
  type SyncedFields,
  toSyncedFields,
} from './synced-fields.js';

const getLatestInstant = (instants: string[]): string => instants.toSorted().at(-1) ?? '';

/**
 * The three-way merge: returns the changes at Google that `event` should take. Timestamps decide only
 * where both sides changed a field.
 */
export function resolveRemoteChanges(
  event: Stored<Event>,
  link: EventLink,
  remoteFields: SyncedFields,
  remoteUpdatedAt: string,
): FieldChanges<SyncedFields> {
  const localFields = toSyncedFields(event);
  const editedLocally = listChangedFields(localFields, link.remoteFields);
  const differingFromLocal = listChangedFields(remoteFields, localFields);
  const differingFromOwnWrite = listChangedFields(remoteFields, link.unconfirmedWrite?.fields);
  const getLocalStamp = (name: SyncedFieldName): string =>
    getLatestInstant(
      getFieldGroup(name, EVENT_FIELD_GROUPS).map(member => event.fieldUpdatedAt[member] ?? ''),
    );

  const acceptedNames = listChangedFields(remoteFields, link.remoteFields)
    .filter(name => differingFromLocal.includes(name) && differingFromOwnWrite.includes(name))
    .filter(name => !editedLocally.includes(name) || remoteUpdatedAt > getLocalStamp(name));

  return {
    fields: Object.fromEntries(acceptedNames.map(name => [name, remoteFields[name]])),
    // Google's clock can lag, and a reminder change does not advance `updated`.
    updatedAt: getLatestInstant([remoteUpdatedAt, ...acceptedNames.map(getLocalStamp)]),
  };
}
