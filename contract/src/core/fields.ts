import { z } from 'zod';

/** Lower-cased, so that two spellings of one id never compare as different. */
export const id = z.uuid().toLowerCase();

const instantRange = { from: Date.UTC(1970, 0), until: Date.UTC(2200, 0) };

export const instant = z.iso
  .datetime({ offset: true })
  // PostgreSQL refuses year 0 and offsets of 16 hours or more, which ISO 8601 allows.
  .refine((value) => /(Z|[+-](0\d|1[0-5]):\d\d)$/.test(value))
  .refine((value) => Date.parse(value) >= instantRange.from && Date.parse(value) < instantRange.until);

export const locale = z.enum(['en', 'zh']);
export type Locale = z.infer<typeof locale>;

export const bilingual = z.object({ en: z.string(), zh: z.string() });
export type Bilingual = z.infer<typeof bilingual>;

export const platform = z.enum(['ios', 'android']);
export type Platform = z.infer<typeof platform>;

/** Query strings hold only text, so GET inputs use these two for other types. */
export const queryNumber = z.coerce.number<number>();

export function queryList<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (value: string | z.input<Item>[]) =>
      typeof value === 'string' ? value.split(',').filter(Boolean) : value,
    z.array(item).max(50),
  ) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

/** The ids of a table of two-language labels, as a schema. */
export function idsOf<Id extends string>(labels: Record<Id, Bilingual>): z.ZodEnum<{ [Key in Id]: Key }> {
  return z.enum(Object.keys(labels) as Id[]);
}
