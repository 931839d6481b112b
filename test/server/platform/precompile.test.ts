import { expect, test, vi } from 'vitest';
import { connect } from '../../../server/src/platform/db/connection.ts';
import { precompile } from '../../../server/src/platform/db/precompile.ts';

// No statement is sent, so no connection is opened.
const sql = connect('postgresql:///unused');
const createContext = (now = new Date(0)) => ({ sql, clock: { now: () => now } });

function buildStatement({ sql, clock }, { cityId, tags = [], limit = 5 }, viewer) {
  return sql`select ${viewer.id}, ${clock.now()}, ${tags}, ${'constant'} ${cityId ? sql`where ${cityId}` : sql``} limit ${limit}`;
}

test('a cached statement binds the viewer, time and input of the current call', () => {
  const build = vi.fn(buildStatement);
  const select = precompile(build, ['cityId', 'tags']);
  select(createContext(), { cityId: 1, tags: ['a'] }, { id: 'ann' });

  const statement = select(createContext(new Date(9)), { cityId: 2, tags: ['b'] }, { id: 'bo' });

  expect(statement.parameters).toEqual(['bo', new Date(9), ['b'], 'constant', 2, 5]);
  expect(build).toHaveBeenCalledOnce();
});

test.each([
  ['an omitted bound field', { tags: ['a'], limit: 5 }],
  ['a longer bound array', { cityId: 1, tags: ['a', 'b'], limit: 5 }],
  ['another value of an unbound field', { cityId: 1, tags: ['a'], limit: 6 }],
])('%s gives the same statement as the plain builder', (_name, input) => {
  const select = precompile(buildStatement, ['cityId', 'tags']);
  select(createContext(), { cityId: 1, tags: ['a'], limit: 5 }, { id: 'ann' });

  const actual = select(createContext(), input, { id: 'ann' });

  const expected = buildStatement(createContext(), input, { id: 'ann' });
  expect([actual.text, actual.parameters]).toEqual([expected.text, expected.parameters]);
});

test('computing with a bound field throws instead of caching its first value', () => {
  const select = precompile(({ sql }, { query }) => sql`select ${`${query}%`}`, ['query']);
  expect(() => select(createContext(), { query: 'tea' })).toThrow(TypeError);
});

test('a value that the statement uses twice is bound once', () => {
  const select = precompile(
    ({ sql }, { cityId }, viewer) => sql`select ${viewer.id}, ${viewer.id}, ${cityId}`,
    ['cityId'],
  );

  const { text, parameters } = select(createContext(), { cityId: 1 }, { id: 'ann' });

  expect([text, parameters]).toEqual(['select $1, $1, $2', ['ann', 1]]);
});
