import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export function commaList<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], string> {
  return z.preprocess((list: string) => list.split(/[\s,]+/).filter(Boolean), z.array(item));
}

/** A PEM value that `parsePem` accepts. Its line breaks may be written as `\n`, to fit on one line. */
export function definePemSetting(parsePem: (pem: string) => unknown, sourceName: string): z.ZodString {
  function isParsable(pem: string): boolean {
    try {
      parsePem(pem);
      return true;
    } catch {
      return false;
    }
  }
  return z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isParsable, `must be the PEM text of ${sourceName}`);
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
