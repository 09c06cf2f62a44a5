import type { z } from 'zod';
import { ApiError } from './api-error.js';
import { idSchema } from './schemas.js';

const CURSOR_SEPARATOR = '_';

interface SortKey<Entity> {
  /** An SQL expression that is never null. */
  expression: string;
  /** The value of `expression` for a record. */
  getValue: (record: Entity) => string;
  valueSchema: z.ZodType<string>;
}

/**
 * The order of a list with keyset paging. The id breaks ties. A cursor holds the sort values of a
 * page's last record, so it stays valid when that record is changed or deleted.
 */
export class SortOrder<Entity extends { id: string }> {
  private readonly keys: SortKey<Entity>[];

  constructor(
    private readonly direction: 'ASC' | 'DESC',
    keys: SortKey<Entity>[],
  ) {
    this.keys = [...keys, { expression: 'id', getValue: ({ id }) => id, valueSchema: idSchema }];
  }

  buildOrderByClause(): string {
    return `ORDER BY ${this.keys.map(key => `${key.expression} ${this.direction}`).join(', ')}`;
  }

  /** An SQL condition for the rows after a cursor. Its parameters are the result of `parseCursor`. */
  buildCursorCondition(firstParameterNumber: number): string {
    const expressions = this.keys.map(key => key.expression);
    const parameters = this.keys.map((_key, index) => `$${firstParameterNumber + index}`);
    const operator = this.direction === 'ASC' ? '>' : '<';
    return `(${parameters.at(-1)}::uuid IS NULL
             OR (${expressions.join(', ')}) ${operator} (${parameters.join(', ')}))`;
  }

  buildCursor(record: Entity): string {
    return this.keys.map(key => key.getValue(record)).join(CURSOR_SEPARATOR);
  }

  /** Returns one value for each key. They are null for the first page. */
  parseCursor(cursor: string | undefined): (string | null)[] {
    if (cursor === undefined) {
      return this.keys.map(() => null);
    }
    const values = cursor.split(CURSOR_SEPARATOR);
    return this.keys.map(({ valueSchema }, index) => {
      const { data, success } = valueSchema.safeParse(values[index]);
      if (!success) {
        throw new ApiError(
          'validation_failed',
          'cursor must be the nextCursor of a call with the same other arguments',
        );
      }
      return data;
    });
  }
}

export const ID_ORDER = new SortOrder('ASC', []);
