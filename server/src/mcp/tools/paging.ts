import { z } from 'zod';
import { buildPage, type Page } from '../../common/pagination.js';
import { idSchema } from '../../common/schemas.js';
import type { SortOrder } from '../../common/sort-order.js';

/** Clients warn about a result of more than 10,000 tokens. Bytes track tokens across scripts better than characters. */
const MAX_PAGE_BYTES = 12_000;
const MAX_PAGE_ITEM_COUNT = 50;
const PREVIEW_LENGTH = 300;
const TEXT_PART_LENGTH = 3000;

export const pageInputShape = {
  cursor: z
    .string()
    .optional()
    .describe('nextCursor of the previous page. Keep the other arguments'),
  limit: z
    .int()
    .min(1)
    .max(MAX_PAGE_ITEM_COUNT)
    .default(MAX_PAGE_ITEM_COUNT)
    .describe('A page can be shorter. The list ends only when nextCursor is null'),
};

export const textInputShape = {
  id: idSchema
    .optional()
    .describe('Returns only this record, with more of its text. Filters are ignored'),
  textOffset: z.int().min(0).default(0).describe('With id: a nextTextOffset, to continue reading'),
};

export const nextTextOffsetSchema = z
  .number()
  .nullable()
  .describe('Not null if the text is truncated: pass it as textOffset, with id, to the list tool');

interface TextPart {
  text: string;
  nextTextOffset: number | null;
}

/** The part of `text` that starts at `offset`, or a short preview if `offset` is undefined. */
export function getTextPart(text: string, offset?: number): TextPart {
  const maxEnd = offset === undefined ? PREVIEW_LENGTH : offset + TEXT_PART_LENGTH;
  // Never split a surrogate pair.
  const end = text.slice(offset, maxEnd).isWellFormed() ? maxEnd : maxEnd - 1;
  return { text: text.slice(offset, end), nextTextOffset: end < text.length ? end : null };
}

/** For a field that cannot be read in parts. An ellipsis marks truncation. */
export function truncateField(fullText: string): string {
  const { text, nextTextOffset } = getTextPart(fullText, 0);
  return nextTextOffset === null ? text : `${text}…`;
}

/** The number of leading `items` that fit on one page. It is at least one, so that paging advances. */
export function countFittingItems(items: object[]): number {
  let byteCount = 0;
  for (const [index, item] of items.entries()) {
    byteCount += Buffer.byteLength(JSON.stringify(item));
    if (byteCount > MAX_PAGE_BYTES) {
      return Math.max(index, 1);
    }
  }
  return items.length;
}

/** Converts the records of `page`, and moves those that do not fit to the next page. */
export function fitPage<Entity extends { id: string }, Item extends object>(
  page: Page<Entity>,
  convertRecord: (record: Entity) => Item,
  order?: SortOrder<Entity>,
): Page<Item> {
  const items = page.items.map(record => convertRecord(record));
  const itemCount = countFittingItems(items);
  const { nextCursor } = buildPage(page.items, itemCount, order);
  return { items: items.slice(0, itemCount), nextCursor: nextCursor ?? page.nextCursor };
}
