import { type FieldGroups, getFieldGroup } from '../domain/field-groups.js';

/** A record as its table stores it: with the instant of the winning write of each field. */
export type Stored<Entity> = Entity & { fieldUpdatedAt: Record<string, string> };

export interface FieldChanges<Fields> {
  fields: Partial<Fields>;
  updatedAt: string;
}

/** The later `updatedAt` wins, field by field. On a tie, `changes` wins because it arrived later. */
export function mergeFields<
  Entity extends Stored<{ updatedAt: string; deletedAt?: string | null }>,
>(record: Entity, changes: FieldChanges<NoInfer<Entity>>, fieldGroups: FieldGroups = []): Entity {
  const winningEntries = Object.entries(changes.fields).filter(
    ([fieldName, value]) =>
      value !== undefined &&
      getFieldGroup(fieldName, fieldGroups).every(
        name => changes.updatedAt >= (record.fieldUpdatedAt[name] ?? ''),
      ),
  );
  const winningStamps = winningEntries.map(([fieldName]) => [fieldName, changes.updatedAt]);
  const merged: Entity = {
    ...record,
    ...Object.fromEntries(winningEntries),
    updatedAt: changes.updatedAt > record.updatedAt ? changes.updatedAt : record.updatedAt,
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...Object.fromEntries(winningStamps) },
  };
  // A repeated deletion keeps the first deletedAt, which makes it idempotent.
  return record.deletedAt && merged.deletedAt ? { ...merged, deletedAt: record.deletedAt } : merged;
}

export function omitFieldStamps<Entity extends Stored<object>>(
  record: Entity,
): Omit<Entity, 'fieldUpdatedAt'> {
  const { fieldUpdatedAt: _fieldUpdatedAt, ...publicFields } = record;
  return publicFields;
}
