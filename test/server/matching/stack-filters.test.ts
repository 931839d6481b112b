import { matching } from '@expat/contract/matching';
import { safety } from '@expat/contract/safety';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createTestMatch, getStackIds, hideAllMembers, sendLike, sendPass } from '../../support/matching.ts';
import { useWorld } from '../../support/use-world.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
let viewer;

beforeEach(async () => {
  await hideAllMembers(world);
  viewer = await world.member();
});

test('a city filter excludes other cities, and no filter is worldwide', async () => {
  const londoner = await world.member({ homeCityId: cities.london });

  expect(await getStackIds(viewer, { cityId: cities.shanghai })).toEqual([]);
  expect(await getStackIds(viewer)).toEqual([londoner.id]);
});

test('friends-only members appear only under a filter that includes friends', async () => {
  const friend = await world.member({ status: 'friends' });
  const dater = await world.member({ status: 'dating' });

  expect(await getStackIds(viewer, { status: 'dating' })).toEqual([dater.id]);
  expect(await getStackIds(viewer, { status: 'friends' })).toEqual([friend.id]);
  expect(await getStackIds(viewer, { status: 'all' })).toHaveLength(2);
});

test('the age range includes both of its ends', async () => {
  const year = world.clock.now().getUTCFullYear();
  await Promise.all([24, 25, 30, 31].map((age) => world.member({ birthYear: year - age })));

  const { cards } = await viewer.call(matching.getStack, { minAge: 25, maxAge: 30 });

  expect(cards.map(({ profile }) => profile.age).sort()).toEqual([25, 30]);
});

test.each([{ status: 'hidden' }, { isWithheld: true }, { suspendedAt: new Date(0) }, { displayName: null }])(
  'a member with %o never appears',
  async (columns) => {
    await world.member(columns);
    expect(await getStackIds(viewer)).toEqual([]);
  },
);

test('a block removes each member from the other’s stack', async () => {
  const other = await world.member();
  await viewer.call(safety.blockMember, { memberId: other.id });

  expect([await getStackIds(viewer), await getStackIds(other)]).toEqual([[], []]);
});

test('members who unmatched do not return to each other’s stack', async () => {
  const other = await world.member();
  await viewer.call(matching.endMatch, { matchId: (await createTestMatch(world, viewer, other)).id });

  expect([await getStackIds(viewer), await getStackIds(other)]).toEqual([[], []]);
});

test('a passed member returns after 30 days, and a liked member does not', async () => {
  const [passed, liked] = [await world.member(), await world.member()];
  await sendPass(viewer, passed);
  await sendLike(viewer, liked);

  world.clock.advance({ days: 29, hours: 23 });
  await world.runJobs();
  expect(await getStackIds(viewer)).toEqual([]);

  world.clock.advance({ hours: 1 });
  expect(await getStackIds(viewer)).toEqual([passed.id]);
});

test('gender preferences apply both ways, and only between two members who are dating', async () => {
  const genders = ['woman', 'man', 'nonbinary'];
  const anyProfile = fc.record({
    status: fc.constantFrom('dating', 'dating', 'dating', 'friends'),
    gender: fc.constantFrom(...genders, null),
    gendersShown: fc.subarray(genders),
  });
  const isShownTo = (member, other) =>
    other.gendersShown.length === 0 || other.gendersShown.includes(member.gender);

  await fc.assert(
    fc.asyncProperty(anyProfile, anyProfile, async (firstProfile, secondProfile) => {
      await hideAllMembers(world);
      const [first, second] = [await world.member(firstProfile), await world.member(secondProfile)];
      const areBothDating = first.status === 'dating' && second.status === 'dating';
      const expected = !areBothDating || (isShownTo(first, second) && isShownTo(second, first));

      expect((await getStackIds(first)).includes(second.id)).toBe(expected);
      expect((await getStackIds(second)).includes(first.id)).toBe(expected);
    }),
    { seed: 7, numRuns: 40 },
  );
});
