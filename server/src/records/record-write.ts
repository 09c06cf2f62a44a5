import { ApiError, createNotFoundError } from '../common/api-error.js';
import type { Transaction } from '../database/transaction.js';
import type { FieldChanges, Stored } from './merge-fields.js';
import { hasTombstone } from './tombstones.js';

/** A create or an update of one record. REST, sync and MCP all pass this to the entity's service. */
export interface RecordWrite<Fields> extends FieldChanges<Fields> {
  id: string;
  /** The write fails with `not_found` instead of creating the record. */
  isUpdate: boolean;
}

export function buildWrite<Fields extends object>(
  id: string,
  { updatedAt, ...fields }: Fields & { updatedAt?: string },
  { isUpdate = false } = {},
): RecordWrite<Omit<Fields, 'updatedAt'>> {
  const now = new Date().toISOString();
  const isDeletion = 'deletedAt' in fields && typeof fields.deletedAt === 'string';
  return {
    id,
    // The retention period starts on receipt, so clock skew or a long-queued deletion cannot shorten it.
    fields: isDeletion ? { ...fields, deletedAt: now } : fields,
    isUpdate,
    // Clamp updatedAt to server time so that clock skew cannot override later edits.
    updatedAt: updatedAt !== undefined && updatedAt < now ? updatedAt : now,
  };
}

export function buildDeleteWrite(id: string): RecordWrite<{ deletedAt: string }> {
  return buildWrite(id, { deletedAt: new Date().toISOString() }, { isUpdate: true });
}

type NewRecordMetadata = Stored<{
  id: string;
  ownerId: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: null;
}>;

export function buildNewRecordMetadata(
  write: RecordWrite<object>,
  ownerId: string,
): NewRecordMetadata {
  const { id, updatedAt } = write;
  return { id, ownerId, createdAt: updatedAt, updatedAt, deletedAt: null, fieldUpdatedAt: {} };
}

interface LockingRepository<Entity> {
  lockById(transaction: Transaction, id: string): Promise<Entity | undefined>;
}

/** Locks and returns the record that `write` targets, or returns undefined if `write` may create it. */
export async function lockWriteTarget<Entity>(
  transaction: Transaction,
  repository: LockingRepository<Entity>,
  write: RecordWrite<object>,
): Promise<Entity | undefined> {
  if (!write.isUpdate) {
    // A row that does not exist cannot be locked, so concurrent creates of one id serialize here.
    await transaction.lockKeys([write.id]);
  }
  const record = await repository.lockById(transaction, write.id);
  if (!record && (write.isUpdate || (await hasTombstone(transaction, write.id)))) {
    throw createNotFoundError();
  }
  return record;
}

/** Returns whether `write` gives any of `fieldNames` a value other than the one in `record`. */
export function changesField<Fields>(
  write: RecordWrite<Fields>,
  record: NoInfer<Fields>,
  fieldNames: (keyof Fields)[],
): boolean {
  return fieldNames.some(
    name => write.fields[name] !== undefined && write.fields[name] !== record[name],
  );
}

/** For a record whose id is a UUIDv5 of its natural key. */
export function requireDerivedId(id: string, expectedId: string): void {
  if (id !== expectedId) {
    throw new ApiError('validation_failed', `id must be ${expectedId}, received ${id}`, {
      expectedId,
    });
  }
}
