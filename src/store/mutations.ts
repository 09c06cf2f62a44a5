import { v4 as createUuid } from 'uuid';
import {
  BOOKING_LINK_FIELD_GROUPS,
  EVENT_FIELD_GROUPS,
  type FieldGroups,
  getFieldGroup,
  TASK_FIELD_GROUPS,
  USER_FIELD_GROUPS,
} from '../../server/src/domain/field-groups';
import type { Mutation } from '../api/types';
import { applyMutation } from './applyMutation';
import { type EntityRecord, type Tables, TablesDraft } from './records';
import type { PendingMutation, WorkspaceStore } from './workspaceStore';

export type WritableType = Mutation['entityType'];

export type Fields<Type extends WritableType> = Extract<Mutation, { entityType: Type }>['fields'];

export interface RecordChange {
  entityType: WritableType;
  entityId: string;
  fields: object;
  isUpdate: boolean;
  localFields?: object;
  isAutosave?: boolean;
}

export interface UpdateOptions<Type extends WritableType> {
  /** Set for edits that are saved while typing, so that consecutive ones are sent as one. */
  isAutosave?: boolean;
  localFields?: Partial<EntityRecord<Type>>;
}

const FIELD_GROUPS: Partial<Record<WritableType, FieldGroups>> = {
  task: TASK_FIELD_GROUPS,
  user: USER_FIELD_GROUPS,
  event: EVENT_FIELD_GROUPS,
  bookingLink: BOOKING_LINK_FIELD_GROUPS,
};

/** `localFields` gives the server-only fields their provisional values. */
export function buildCreate<Type extends WritableType>(
  entityType: Type,
  entityId: string,
  fields: Required<Omit<Fields<Type>, 'deletedAt'>> & { deletedAt?: null },
  localFields?: Partial<EntityRecord<Type>>,
): RecordChange {
  return { entityType, entityId, fields, isUpdate: false, localFields };
}

export function buildUpdate<Type extends WritableType>(
  entityType: Type,
  entityId: string,
  fields: Fields<Type>,
  options?: UpdateOptions<Type>,
): RecordChange {
  return { entityType, entityId, fields, isUpdate: true, ...options };
}

/**
 * The only way to edit records: applies `changes` as one state update and queues them for the server.
 * `updatedAt` backdates the changes, so that every edit made after it wins over them.
 */
export function enqueueChanges(
  store: WorkspaceStore,
  changes: RecordChange[],
  updatedAt?: string,
): void {
  const { records, pendingMutations, userId } = store.getState();
  const draft = new TablesDraft(records);
  const queue = [...pendingMutations];
  for (const change of changes) {
    const last = queue.at(-1);
    const pending: PendingMutation = {
      mutation: buildMutation(change, draft.tables, updatedAt),
      queueIndex: (last?.queueIndex ?? 0) + 1,
      localFields: change.localFields,
      isCollapsible: change.isAutosave ?? false,
    };
    if (last && canCollapse(last, pending)) {
      queue.pop();
      pending.mutation = collapseMutations(last.mutation, pending.mutation);
    }
    applyMutation(draft, pending, userId);
    queue.push(pending);
  }
  store.setState({ records: draft.tables, pendingMutations: queue });
}

function buildMutation(
  { entityType, entityId, fields, isUpdate }: RecordChange,
  tables: Tables,
  updatedAt?: string,
): Mutation {
  const record = tables[entityType].get(entityId);
  const groupedNames = Object.keys(fields).flatMap(name =>
    getFieldGroup(name, FIELD_GROUPS[entityType] ?? []),
  );
  const groupedFields = Object.entries(record ?? {}).filter(([name]) =>
    groupedNames.includes(name),
  );
  // An edit must win over the state that it was made on, even if this device's clock is behind.
  const updatedAtMs = Math.max(Date.now(), record ? Date.parse(record.updatedAt) + 1 : 0);
  return {
    id: createUuid(),
    entityType,
    entityId,
    fields: { ...Object.fromEntries(groupedFields), ...fields },
    updatedAt: updatedAt ?? new Date(updatedAtMs).toISOString(),
    isUpdate,
  };
}

function canCollapse(earlier: PendingMutation, later: PendingMutation): boolean {
  return (
    earlier.isCollapsible &&
    later.isCollapsible &&
    earlier.mutation.entityId === later.mutation.entityId &&
    Object.keys(earlier.mutation.fields).every(name => name in later.mutation.fields)
  );
}

function collapseMutations(earlier: Mutation, later: Mutation): Mutation {
  if (earlier.entityType !== 'note' || later.entityType !== 'note' || !earlier.fields.blocks) {
    return later;
  }
  // The server never receives `earlier`, so it would treat a write based on that version as a conflict.
  const { versionId, baseVersionId } = earlier.fields;
  return { ...later, fields: { ...later.fields, versionId, baseVersionId } };
}
