import { expect, test } from 'vitest';
import { executeWithGroupCommit } from '../../../server/src/platform/db/group-commit.ts';
import { useWorld } from '../../support/use-world.ts';

const world = useWorld();

async function insertMark(name) {
  const { sql } = world;
  const statement = sql`insert into database_marks (name) values (${name}) returning name, xmin::text as transaction_id`;
  const [row] = await executeWithGroupCommit(sql, statement);
  return row;
}

test('simultaneous statements share a transaction and each gets its own rows', async () => {
  const [first, second] = await Promise.all([insertMark('a'), insertMark('b')]);

  expect([first.name, second.name]).toEqual(['a', 'b']);
  expect(first.transactionId).toBe(second.transactionId);
});

test('a failing statement does not fail the rest of its group', async () => {
  const results = await Promise.allSettled([insertMark('c'), insertMark(null), insertMark('d')]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await world.sql`select from database_marks where name in ('c', 'd')`).toHaveLength(2);
});

test('a statement that waits for a lock does not hold up the rest of its group', async () => {
  let blockedInsert;
  await world.sql.begin(async (tx) => {
    await tx`insert into database_marks (name) values ('locked')`;
    blockedInsert = insertMark('locked');

    await expect(insertMark('unlocked')).resolves.toMatchObject({ name: 'unlocked' });
    await tx`delete from database_marks where name = 'locked'`;
  });

  await expect(blockedInsert).resolves.toMatchObject({ name: 'locked' });
});
