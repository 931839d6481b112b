import type { Context } from '../context.ts';
import type { Fragment } from './connection.ts';

type FragmentBuilder<Input, Viewer> = (ctx: Context, input: Input, viewer: Viewer) => Fragment;

interface Template {
  strings: TemplateStringsArray;
  /** Constants and placeholders, in the order of the gaps in `strings`. */
  parameters: unknown[];
  placeholders: symbol[];
}

const maxTemplateCount = 500;

/** Copies nested arrays and plain objects, replacing every other value but null and undefined. */
function mapLeaves<Value>(value: Value, mapLeaf: (leaf: unknown) => unknown): Value {
  if (value === null || value === undefined) return value;
  if (Array.isArray(value)) return value.map((item: unknown) => mapLeaves(item, mapLeaf)) as Value;
  if (value.constructor !== Object) return mapLeaf(value) as Value;
  const copy = { ...value };
  for (const key in copy) copy[key] = mapLeaves(copy[key], mapLeaf);
  return copy;
}

/** Splits `statement` at its parameters. A repeated placeholder is bound once and then referenced by its number. */
function splitStatement(statement: Fragment): Pick<Template, 'strings' | 'parameters'> {
  const [firstPart = '', ...parts] = statement.text.replace(/\n\s+/g, '\n').split(/\$\d+/);
  const strings = [firstPart];
  const parameters: unknown[] = [];
  for (const [index, part] of parts.entries()) {
    const parameter: unknown = statement.parameters[index];
    if (typeof parameter === 'symbol' && parameters.includes(parameter)) {
      strings[strings.length - 1] += `$${parameters.indexOf(parameter) + 1}${part}`;
    } else {
      parameters.push(parameter);
      strings.push(part);
    }
  }
  return { strings: Object.assign(strings, { raw: strings }), parameters };
}

/**
 * Caches the SQL text that `build` generates, because nesting a hundred fragments costs more CPU than the rest
 * of a request. No result is cached. The statement must be run whole, not nested in one with other parameters.
 *
 * `build` receives symbols in place of the current time, the viewer's fields and the input fields listed in
 * `boundFields`. It may bind them and test whether they are set, but must not compare them; any other use throws.
 * The remaining input fields keep their values and form the cache key. Its context has only `sql` and `clock`.
 */
export function precompile<Input extends object, Viewer = void>(
  build: FragmentBuilder<Input, Viewer>,
  boundFields: (keyof Input)[],
): FragmentBuilder<Input, Viewer> {
  const templates = new Map<string, Template>();

  function mapBoundValues(
    [now, input, viewer]: [Date, Input, Viewer],
    mapValue: (value: unknown) => unknown,
  ): [Date, Input, Viewer] {
    const mappedInput = { ...input };
    for (const field of boundFields) mappedInput[field] = mapLeaves(input[field], mapValue);
    return [mapLeaves(now, mapValue), mappedInput, mapLeaves(viewer, mapValue)];
  }

  function compileTemplate({ sql }: Context, args: [Date, Input, Viewer]): Template {
    const placeholders: symbol[] = [];
    const [now, input, viewer] = mapBoundValues(args, () => {
      placeholders.push(Symbol('placeholder'));
      return placeholders.at(-1);
    });
    const statement = build({ sql, clock: { now: () => now } } as Context, input, viewer);
    return { ...splitStatement(statement), placeholders };
  }

  return (ctx, input, viewer) => {
    const args: [Date, Input, Viewer] = [ctx.clock.now(), input, viewer];
    const values: unknown[] = [];
    const cacheKey = JSON.stringify(mapBoundValues(args, (value) => values.push(value)));

    let template = templates.get(cacheKey);
    if (!template) {
      if (templates.size >= maxTemplateCount) templates.clear();
      template = compileTemplate(ctx, args);
      templates.set(cacheKey, template);
    }
    const { strings, parameters, placeholders } = template;
    const boundParameters = mapLeaves(parameters, (parameter) =>
      typeof parameter === 'symbol' ? values[placeholders.indexOf(parameter)] : parameter,
    );
    return ctx.sql(strings, ...(boundParameters as never[]));
  };
}
