import { z } from 'zod';
import { idSchema } from './schemas.js';
import { ID_ORDER, type SortOrder } from './sort-order.js';

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{ items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** `rows` are sorted by `order` and were fetched with `LIMIT limit + 1`; the extra row signals another page. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  order: SortOrder<Item> = ID_ORDER,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? order.buildCursor(lastItem) : null,
  };
}
