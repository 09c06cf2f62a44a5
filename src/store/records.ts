import { shallow } from 'zustand/vanilla/shallow';
import { ENTITY_TYPES, type EntityType } from '../../server/src/domain/entity-types';
import type { Schemas } from '../api/types';
import { findChangedKeys } from '../domain/collections';

export type EntityRecord<Type extends EntityType = EntityType> = Schemas[Capitalize<Type>];

/** One table per entity type, keyed by id. A table keeps its identity until one of its records changes. */
export type Tables = { readonly [Type in EntityType]: ReadonlyMap<string, EntityRecord<Type>> };

export function createEmptyTables(): Tables {
  return Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, new Map()]),
  ) as unknown as Tables;
}

/** Returns `tables`, but with each table of `previousTables` that holds equal records. */
export function reuseEqualTables(previousTables: Tables, tables: Tables): Tables {
  const entries = ENTITY_TYPES.map(entityType => {
    const previousTable = previousTables[entityType];
    const table = tables[entityType];
    const isEqual = findChangedKeys(previousTable, table).every(id =>
      shallow(previousTable.get(id), table.get(id)),
    );
    return [entityType, isEqual ? previousTable : table];
  });
  const mergedTables: Tables = Object.fromEntries(entries);
  return shallow(previousTables, mergedTables) ? previousTables : mergedTables;
}

/** Makes several changes to immutable tables, copying each affected table once. */
export class TablesDraft {
  private readonly copiedTables = new Map<EntityType, Map<string, EntityRecord>>();

  constructor(public tables: Tables) {}

  /** A null `record` removes it. */
  setRecord(entityType: EntityType, id: string, record: EntityRecord | null): void {
    let table = this.copiedTables.get(entityType);
    if (!table) {
      table = new Map<string, EntityRecord>(this.tables[entityType]);
      this.copiedTables.set(entityType, table);
      this.tables = { ...this.tables, [entityType]: table };
    }
    if (record) {
      table.set(id, record);
    } else {
      table.delete(id);
    }
  }
}
