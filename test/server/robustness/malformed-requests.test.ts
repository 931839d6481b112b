import { endpoints, errorStatuses } from '@expat/contract/api';
import { hasJsonBody } from '@expat/contract/core/endpoint';
import { transportLimits } from '@expat/contract/core/limits';
import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createApiFixture } from '../../support/api-fixture.ts';
import { useWorld } from '../../support/use-world.ts';
import { buildValidInputs } from '../../support/valid-input.ts';

const seed = 20270108;
const world = useWorld();
let fixture;

// Signing out would end the session that the remaining requests use.
const testedEntries = endpoints.filter(({ name }) => !name.includes('signOut'));

const randomFieldValue = fc.oneof(
  fc.jsonValue({ maxDepth: 0 }),
  fc.array(fc.string()),
  fc.constant({ en: 1 }),
);
const boundaryStrings = ['', ' ', '\u0000', '\u200b', '%_\\\'"; --', '0', '9'.repeat(30), '𠮷'.repeat(700)];
const boundaryValuesByKind = {
  number: [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308],
  uuid: ['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000', 'not-an-id'],
  date: ['0000-01-01', '2027-02-30', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2027-01-01T00:00:00+23:59'],
  array: [[], [null], [[]], boundaryStrings, Array(200).fill('a')],
  cursor: [
    ...boundaryStrings,
    ...[
      '0000-01-01T00:00:00+00:00',
      '2027-02-30T00:00:00+00:00',
      '2027-01-01T00:00:00+23:59',
      '1e999',
      '9'.repeat(30),
    ].map((position) => `${position}_00000000-0000-4000-8000-000000000000`),
  ],
};

async function listMalformedValues(fieldName, fieldSchema, fieldIndex) {
  const { format, type } = fieldSchema.anyOf?.[0] ?? fieldSchema;
  const kind = type === 'integer' ? 'number' : (format ?? type);
  const randomValues = await fc.sample(randomFieldValue, { seed: seed + fieldIndex, numRuns: 2 });
  return [
    ...(boundaryValuesByKind[fieldName] ?? boundaryValuesByKind[kind] ?? boundaryStrings),
    ...randomValues,
  ];
}

const getFieldSchemas = ({ input }) =>
  z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }).properties;
const getCaller = ({ access }) => (access === 'editor' ? fixture.editor : fixture.alice);
const buildValidInput = (entry) =>
  buildValidInputs(entry, fixture.getIds(fixture.alice), world.clock.now())[0];

beforeAll(async () => {
  fixture = await createApiFixture(world);
  // A rate-limited request is rejected before its input is parsed, so it would test nothing.
  world.ctx.limits.consume = async () => undefined;
});

test.each(testedEntries)(
  '$name responds without a server error when one field is malformed',
  async (entry) => {
    const { endpoint } = entry;
    const failedInputs = [];

    for (const [fieldIndex, [fieldName, fieldSchema]] of Object.entries(
      getFieldSchemas(endpoint),
    ).entries()) {
      for (const value of await listMalformedValues(fieldName, fieldSchema, fieldIndex)) {
        const response = await getCaller(endpoint).send(endpoint, {
          ...buildValidInput(entry),
          [fieldName]: value,
        });
        await response.arrayBuffer();
        if (response.status === errorStatuses.internal) failedInputs.push({ [fieldName]: value });
      }
    }

    expect(failedInputs).toEqual([]);
  },
);

test.each([
  ['truncated JSON', '{"text":'],
  ['JSON nested 10,000 levels deep', '['.repeat(10_000) + ']'.repeat(10_000)],
  ['a __proto__ key', '{"__proto__":{"role":"editor"}}'],
])('every JSON endpoint rejects %s as invalid input', async (_description, body) => {
  for (const entry of testedEntries.filter(({ endpoint }) => hasJsonBody(endpoint))) {
    const response = await getCaller(entry.endpoint).send(entry.endpoint, buildValidInput(entry), { body });

    expect(await response.json(), entry.name).toMatchObject({ error: { code: 'invalid_input' } });
  }
});

test('every paged endpoint rejects a limit above the maximum page size', async () => {
  for (const entry of testedEntries.filter(({ endpoint }) => 'limit' in getFieldSchemas(endpoint))) {
    const input = { ...buildValidInput(entry), limit: transportLimits.pageRows + 1 };

    const response = await getCaller(entry.endpoint).send(entry.endpoint, input);

    expect(await response.json(), entry.name).toMatchObject({ error: { code: 'invalid_input' } });
  }
});
