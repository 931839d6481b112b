import { endpoints } from '@expat/contract/api';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApiFixture } from '../../support/api-fixture.ts';
import { findProtectedRows, subtractRows } from '../../support/database-dump.ts';
import { blockTestMember } from '../../support/safety.ts';
import { useWorld } from '../../support/use-world.ts';
import { walkEndpoints } from '../../support/valid-input.ts';

const memberEndpoints = endpoints.filter(({ endpoint }) => ['account', 'member'].includes(endpoint.access));
// The export is rate-limited and contains the caller's own references to IDs, so it has its own test.
const reads = memberEndpoints.filter(
  ({ name, endpoint }) => endpoint.method === 'GET' && name !== 'privacy.exportData',
);
// These would remove the block, or the session or device that the test observes.
const excludedWrites = [
  'safety.unblockMember',
  'accounts.signOut',
  'accounts.signOutEverywhere',
  'notifications.registerDevice',
];
const writes = memberEndpoints.filter(
  ({ name, endpoint }) => endpoint.method !== 'GET' && !excludedWrites.includes(name),
);
// Reporting and blocking back are allowed across a block, and neither reaches the other member.
const safetyTables = ['blocks', 'blocks_either_way', 'reports', 'moderation_cases', 'case_photos'];

// Alice blocks Bob, her match, and Carol, who is still in her stack.
const directions = [
  ['alice', 'bob'],
  ['bob', 'alice'],
  ['alice', 'carol'],
  ['carol', 'alice'],
];

const world = useWorld();
const endpointsExposingBeforeBlock = new Set();
let fixture;

/** The names of the endpoints that return any text or ID of `other` to `viewer`. */
async function findExposingEndpoints(viewer, other) {
  const { alice, bob, carol, pastEvent, getIds } = fixture;
  const idSets = [getIds(alice), getIds(bob), { ...getIds(carol), eventId: pastEvent.id }];
  const parameterisedReads = reads.filter(({ endpoint }) => endpoint.path.includes(':'));
  const responses = await Promise.all(
    idSets.map((ids, index) => walkEndpoints(world, viewer, index === 0 ? reads : parameterisedReads, ids)),
  );
  const identifiers = Object.entries({ text: `${other.marker}-`, ...other.ids });

  return responses
    .flat()
    .flatMap(({ name, text }) =>
      identifiers.filter(([, value]) => text.includes(value)).map(([identifier]) => ({ name, identifier })),
    );
}

beforeAll(async () => {
  fixture = await createApiFixture(world);
  const { alice, bob, carol } = fixture;
  for (const other of [bob, carol]) {
    for (const { name } of await findExposingEndpoints(alice, other)) endpointsExposingBeforeBlock.add(name);
    await blockTestMember(alice, other);
  }
});

test('before the block, the walk does find each member in the other’s responses', () => {
  expect([...endpointsExposingBeforeBlock]).toEqual(
    expect.arrayContaining([
      'chat.listMessages',
      'feed.listTrending',
      'matching.getMetTonight',
      'matching.getStack',
      'notifications.listInbox',
      'points.getLeaderboard',
      'reviews.listByVenue',
      'stories.getStory',
      'wallet.getWallet',
    ]),
  );
});

describe.each(directions)('after the block, %s reading about %s', (viewerName, otherName) => {
  test('gets nothing from any endpoint but the blocker’s own block list', async () => {
    const exposures = await findExposingEndpoints(fixture[viewerName], fixture[otherName]);
    expect(exposures.filter(({ name }) => viewerName !== 'alice' || name !== 'safety.listBlocks')).toEqual(
      [],
    );
  });

  test('gets none of their text from the data export', async () => {
    const exportEndpoints = endpoints.filter(({ name }) => name === 'privacy.exportData');
    const [{ text }] = await walkEndpoints(world, fixture[viewerName], exportEndpoints, {});
    expect(text).toContain(`${fixture[viewerName].marker}-`);
    expect(text).not.toContain(`${fixture[otherName].marker}-`);
  });
});

describe.each(directions)('after the block, %s sending every write at %s', (actorName, otherName) => {
  let outcome;

  beforeAll(async () => {
    const [actor, other] = [fixture[actorName], fixture[otherName]];
    const { sentPushes } = world.standIns.push;
    const findOtherRows = () => findProtectedRows(world.sql, Object.values(other.ids));
    await world.ctx.jobs.drain();
    const [socket, rowsBefore, pushCount] = [
      await other.openSocket(),
      await findOtherRows(),
      sentPushes.length,
    ];

    const responses = await walkEndpoints(world, actor, writes, fixture.getIds(other));
    await world.ctx.jobs.drain();
    // Events arrive in order, so any event that the writes caused arrives before this one.
    world.ctx.realtime.toMembers([other.id], 'subscribed', { topic: `end:${other.id}` });
    await socket.next('subscribed');

    const rowsAfter = await findOtherRows();
    outcome = {
      responses,
      writtenRows: subtractRows(rowsAfter, rowsBefore),
      removedRows: subtractRows(rowsBefore, rowsAfter),
      events: socket.events.filter(({ type }) => !['ready', 'heartbeat', 'subscribed'].includes(type)),
      pushes: sentPushes.slice(pushCount).filter(({ token }) => token === other.deviceToken),
    };
  });

  test('adds, changes and deletes no row that refers to them, except to withdraw an earlier like', () => {
    const changedRows = [
      // The sender may add a venue. A change to an existing one also appears in `removedRows`.
      ...outcome.writtenRows.filter(({ table }) => table !== 'venues'),
      ...outcome.removedRows.filter(({ table }) => table !== 'post_likes'),
    ];
    const ignoredTables = [...safetyTables, 'post_stats'];
    expect(changedRows.filter(({ table }) => !ignoredTables.includes(table))).toEqual([]);
  });

  test('causes no socket event and no push', () => {
    expect([...outcome.events, ...outcome.pushes]).toEqual([]);
  });

  test('gets neither their text nor a server error in a response', () => {
    const { marker } = fixture[otherName];
    expect(
      outcome.responses.filter(({ status, text }) => status >= 500 || text.includes(`${marker}-`)),
    ).toEqual([]);
  });
});
