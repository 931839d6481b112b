import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export function commaList<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], string> {
  return z.preprocess((list: string) => list.split(/[\s,]+/).filter(Boolean), z.array(item));
}

/** Reads settings from environment variables, naming every missing or bad one at once. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;

  const faults = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new OperatorError(['These settings need attention (see .env.example):', ...faults].join('\n'));
}
