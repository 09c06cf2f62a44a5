import { ENTITY_TYPES, type EntityType } from '../../server/src/domain/entity-types';
import type { Schemas } from '../api/types';

export type EntityRecord<Type extends EntityType = EntityType> = Schemas[Capitalize<Type>];

/** One table per entity type, keyed by id. A table keeps its identity until one of its records changes. */
export type Tables = { readonly [Type in EntityType]: ReadonlyMap<string, EntityRecord<Type>> };

export function createEmptyTables(): Tables {
  return Object.fromEntries(
    ENTITY_TYPES.map(entityType => [entityType, new Map()]),
  ) as unknown as Tables;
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
