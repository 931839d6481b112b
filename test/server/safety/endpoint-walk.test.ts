import { accounts } from '@expat/contract/accounts';
import { endpoints } from '@expat/contract/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApiFixture } from '../../support/api-fixture.ts';
import { dumpDatabase, findProtectedRows, subtractRows } from '../../support/database-dump.ts';
import { useWorld } from '../../support/use-world.ts';
import { walkEndpoints } from '../../support/valid-input.ts';

const world = useWorld();
let fixture;
let aliceIds;
beforeAll(async () => {
  fixture = await createApiFixture(world);
  aliceIds = fixture.getIds(fixture.alice);
});

function filterByAccess(...levels) {
  return endpoints.filter(({ endpoint }) => levels.includes(endpoint.access));
}

async function expectAllRefused(caller, entries, code) {
  const responses = await walkEndpoints(world, caller, entries, aliceIds);
  expect(responses.length).toBeGreaterThan(0);
  expect(responses.filter(({ text }) => text !== JSON.stringify({ error: { code } }))).toEqual([]);
}

describe('access levels', () => {
  test('only the intended endpoints are public', () => {
    expect(
      filterByAccess('public')
        .map(({ name }) => name)
        .filter((name) => !name.startsWith('service.'))
        .sort(),
    ).toEqual([
      'accounts.requestCode',
      'accounts.signIn',
      'geo.detectCity',
      'maps.getTilesFile',
      'media.photoFile',
      'media.videoFile',
      'payments.receiveNotification',
    ]);
  });

  test('every other endpoint refuses a caller without a token', async () => {
    await expectAllRefused(world.guest, filterByAccess('account', 'member', 'editor'), 'signed_out');
  });

  test('every other endpoint refuses the token of an ended session', async () => {
    const editor = await world.editor();
    await editor.call(accounts.signOut, {});
    await expectAllRefused(editor, filterByAccess('account', 'member', 'editor'), 'signed_out');
  });

  test('every member endpoint refuses an account without a profile', async () => {
    await expectAllRefused(
      await world.member({ displayName: null }),
      filterByAccess('member'),
      'profile_required',
    );
  });

  test('a member gets nothing from any editor endpoint', async () => {
    await expectAllRefused(fixture.alice, filterByAccess('editor'), 'forbidden');
  });
});

describe('the wrong member, calling every endpoint with another member’s IDs', () => {
  // Anyone may like, comment and follow, which changes these counters.
  const counterTables = ['post_stats', 'follower_counts'];
  const privateIdNames = [
    'matchId',
    'proposalId',
    'inviteId',
    'ticketId',
    'withdrawalId',
    'messageId',
    'draftStoryId',
  ];
  let responses;
  let changedRows;

  beforeAll(async () => {
    const stranger = await world.member({ isExpert: true });
    const entries = filterByAccess('account', 'member').filter(
      ({ name }) => !name.startsWith('accounts.signOut'),
    );
    const storyEntries = entries.filter(({ endpoint }) => 'storyId' in endpoint.input.shape);
    const findAliceRows = () => findProtectedRows(world.sql, Object.values(fixture.alice.ids));

    const rowsBefore = await findAliceRows();
    responses = [
      // Blocking comes last, because it would hide Alice from the requests after it.
      ...(await walkEndpoints(world, stranger, storyEntries, {
        ...aliceIds,
        storyId: aliceIds.draftStoryId,
      })),
      ...(await walkEndpoints(
        world,
        stranger,
        entries.toSorted((a, b) => (a.feature === 'safety') - (b.feature === 'safety')),
        aliceIds,
      )),
    ];
    changedRows = subtractRows(rowsBefore, await findAliceRows());
  });

  test('reads nothing private', () => {
    expect(responses.filter(({ text }) => text.includes('alice-post')).length).toBeGreaterThan(0);
    expect(responses.filter(({ text }) => text.includes('-private'))).toEqual([]);
  });

  test('is refused wherever the request names a private resource', () => {
    const privateIds = privateIdNames.map((name) => aliceIds[name]);
    const privateResponses = responses.filter(({ input }) =>
      Object.values(input).some((value) => privateIds.includes(value)),
    );
    expect(privateResponses.length).toBeGreaterThan(0);
    expect(privateResponses.filter(({ status }) => status !== 403 && status !== 404)).toEqual([]);
  });

  test('changes or deletes none of that member’s rows, and no venue', () => {
    expect(changedRows.filter(({ table }) => !counterTables.includes(table))).toEqual([]);
  });

  test('causes no server error', () => {
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

test('every editor endpoint that changes data writes to the action log', async () => {
  // Experts publish lists too, so the guides endpoints have member access.
  const writes = endpoints.filter(
    ({ feature, endpoint }) =>
      endpoint.method !== 'GET' && (endpoint.access === 'editor' || feature === 'guides'),
  );
  // These two make their target unusable for the other requests.
  const isTerminal = ({ name }) => ['curation.mergeVenue', 'events.cancelEvent'].includes(name);
  const changedTablesByEndpoint = {};

  for (const entry of writes.toSorted((a, b) => isTerminal(a) - isTerminal(b))) {
    await world.ctx.jobs.drain();
    const rowsBefore = await dumpDatabase(world.sql);
    await walkEndpoints(world, fixture.editor, [entry], aliceIds);
    const changedRows = subtractRows(await dumpDatabase(world.sql), rowsBefore);
    const tables = changedRows.map(({ table }) => table).filter((table) => !table.startsWith('pgboss.'));
    if (tables.length > 0) changedTablesByEndpoint[entry.name] = tables;
  }

  expect(Object.keys(changedTablesByEndpoint).length).toBeGreaterThan(10);
  expect(
    Object.entries(changedTablesByEndpoint).filter(([, tables]) => !tables.includes('editor_actions')),
  ).toEqual([]);
});
