import { z } from 'zod';
import { id, instant, queryNumber } from './fields.ts';
import { transportLimits } from './limits.ts';

const cursorParts = z.tuple([instant, id]);

export const pageSize = queryNumber.int().min(1).max(transportLimits.pageRows).default(20);

/** The input fields of a list ordered by time. `cursor` is the `next` of the page before. */
export const paging = {
  cursor: z
    .string()
    .max(80)
    .refine((cursor) => cursorParts.safeParse(cursor.split('_')).success)
    .optional(),
  limit: pageSize,
};

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
