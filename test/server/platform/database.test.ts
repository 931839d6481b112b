import { randomUUID } from 'node:crypto';
import { paging } from '@expat/contract/core/paging';
import { expect, onTestFinished, test } from 'vitest';
import { claimDevelopmentDatabase } from '../../../dev/databases.ts';
import { canReach } from '../../../server/src/features/visibility/index.ts';
import { addRoleToUrl, siblingUrl } from '../../../server/src/platform/db/address.ts';
import { fetchJson } from '../../../server/src/platform/db/json.ts';
import { migrate } from '../../../server/src/platform/db/migrate.ts';
import { byTime, pageJson } from '../../../server/src/platform/db/paging.ts';
import { isFirstSubmission } from '../../../server/src/platform/db/submissions.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';

const world = useWorld();

test.each(['newestFirst', 'oldestFirst'])(
  'paging %s gives each row once, also among equal times',
  async (direction) => {
    const { sql } = world;
    await sql`
    create table paged as
    select gen_random_uuid() as id, ('2027-01-01'::timestamptz + n / 4 * interval '10 ms')::timestamptz(3) as at
    from generate_series(1, 49) n`;
    onTestFinished(() => sql`drop table paged`);

    const seen = [];
    let cursor;
    do {
      const keyset = byTime(sql, ['p.at', 'p.id'], cursor, direction);
      const rows = sql`
      select to_json(p.id) as item, ${keyset.cursor} as cursor from paged p
      where ${keyset.isPastCursor} order by ${keyset.order}`;
      const page = await fetchJson(sql, pageJson(sql, 7, rows));
      seen.push(...page.items);
      cursor = paging.cursor.parse(page.next ?? undefined);
    } while (cursor);

    const oldestFirst = (await sql`select id from paged order by at, id`).map(({ id }) => id);
    expect(seen).toEqual(direction === 'oldestFirst' ? oldestFirst : oldestFirst.reverse());
  },
);

test('a client-made id counts once, and for one member', async () => {
  const [ann, bo] = await Promise.all([world.member(), world.member()]);
  const id = randomUUID();
  const submit = (member) => world.sql.begin((tx) => isFirstSubmission(tx, id, member.id));

  const outcomes = await Promise.all([submit(ann), submit(ann), submit(ann)]);
  expect(outcomes.sort()).toEqual([false, false, true]);
  await expectRefusal(submit(bo), 'id_taken');
});

test('a block hides both members from each other, and nobody else', async () => {
  const [ann, bo, cy] = await Promise.all([world.member(), world.member(), world.member()]);
  await world.sql`insert into blocks values (${ann.id}, ${bo.id}, now())`;

  expect(await canReach(world.sql, ann.id, bo.id)).toBe(false);
  expect(await canReach(world.sql, bo.id, ann.id)).toBe(false);
  expect(await canReach(world.sql, cy.id, bo.id)).toBe(true);
});

test('a job runs only if its transaction commits, and not before its delay', async () => {
  const { ctx, sql } = world;
  const ran = [];
  const job = { name: 'trial', run: async (_ctx, { word }) => void ran.push(word) };
  await ctx.jobs.work(ctx, [job]);

  await sql.begin((tx) => ctx.jobs.enqueue(tx, job, [{ word: 'kept' }]));
  await ctx.jobs.enqueue(sql, job, [{ word: 'later' }], 600);
  const rolledBack = sql.begin(async (tx) => {
    await ctx.jobs.enqueue(tx, job, [{ word: 'dropped' }]);
    throw new Error('Changed my mind');
  });
  await expect(rolledBack).rejects.toThrow('Changed my mind');
  await ctx.jobs.drain();

  expect(ran).toEqual(['kept']);
});

test('development refuses a database that it did not start from empty', async () => {
  await expect(claimDevelopmentDatabase(world.ctx.settings.DATABASE_URL)).rejects.toThrow(
    'already holds data',
  );
});

test('a URL without a role gets the role of the main connection', async () => {
  const [{ role }] = await world.sql`select session_user as role`;

  const url = new URL(addRoleToUrl('postgresql:///expat?host=/tmp', world.sql));

  expect(Object.fromEntries(url.searchParams)).toEqual({ host: '/tmp', user: role });
});

test('a missing database is reported with the advice to create it', async () => {
  const url = siblingUrl(world.ctx.settings.DATABASE_URL, `missing_${randomUUID()}`);

  await expect(migrate(url)).rejects.toThrow('create the database with createdb');
});
