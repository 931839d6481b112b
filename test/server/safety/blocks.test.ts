import { follows } from '@expat/contract/follows';
import { safety } from '@expat/contract/safety';
import { expect, test } from 'vitest';
import { createTestChat, createTestProposal, fetchAllMessages } from '../../support/chat.ts';
import { createTestFollow } from '../../support/feed.ts';
import { sendLike } from '../../support/matching.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import { blockTestMember, listTestInbox } from '../../support/safety.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();

async function listBlockedIds(member) {
  return (await member.call(safety.listBlocks, {})).items.map((block) => block.member.id);
}

test('unblocking revives neither the match, the follows nor the proposals', async () => {
  const { emma, haoran, match } = await createTestChat(world);
  await Promise.all([createTestFollow(emma, haoran), createTestFollow(haoran, emma)]);
  await createTestProposal(world, emma, match, await createTestVenue(world));

  await blockTestMember(emma, haoran);
  await emma.call(safety.unblockMember, { memberId: haoran.id });

  const [states] = await world.sql`
    select m.state as match, p.state as proposal
    from matches m join meet_proposals p on p.match_id = m.id where m.id = ${match.id}`;
  expect(states).toEqual({ match: 'unmatched', proposal: 'cancelled' });
  for (const side of ['followers', 'following']) {
    expect((await haoran.call(follows.listFollows, { memberId: emma.id, side })).items).toEqual([]);
  }
});

test('a block is listed for the blocker and is silent to the other member', async () => {
  const { emma, haoran } = await createTestChat(world);
  await blockTestMember(emma, haoran);

  expect(await listBlockedIds(emma)).toEqual([haoran.id]);
  expect([await listBlockedIds(haoran), await listTestInbox(haoran)]).toEqual([[], []]);
});

test('only the blocker can remove a block', async () => {
  const { emma, haoran } = await createTestChat(world);
  await blockTestMember(emma, haoran);
  await haoran.call(safety.unblockMember, { memberId: emma.id });
  expect(await listBlockedIds(emma)).toEqual([haoran.id]);
});

test('blocking back does not expose the first blocker, and outlasts their unblock', async () => {
  const { emma, haoran } = await createTestChat(world);
  await blockTestMember(emma, haoran);
  world.clock.advance({ seconds: 1 });
  await blockTestMember(haoran, emma);
  expect([await listBlockedIds(emma), await listBlockedIds(haoran)]).toEqual([[haoran.id], []]);

  await emma.call(safety.unblockMember, { memberId: haoran.id });
  expect(await listBlockedIds(haoran)).toEqual([emma.id]);
});

test('a member cannot block themselves', async () => {
  const member = await world.member();
  await expectRefusal(blockTestMember(member, member), 'forbidden');
});

test('a like or a follow concurrent with a block does not survive it', async () => {
  const pairs = await Promise.all(
    Array.from({ length: 30 }, () => Promise.all([world.member(), world.member()])),
  );
  for (const [blocker, other] of pairs) {
    await sendLike(blocker, other);
    const concurrentActions = Promise.allSettled([
      sendLike(other, blocker),
      createTestFollow(other, blocker),
    ]);
    await Promise.all([concurrentActions, blockTestMember(blocker, other)]);
  }

  const survivingRows = await world.sql`
    select from blocks_either_way b
    where exists (select from matches where user_a = b.member_id and user_b = b.other_id and state = 'active')
      or exists (select from follows where follower_id = b.member_id and followee_id = b.other_id)`;
  expect(survivingRows).toHaveLength(0);
});

test('a proposal card omits a venue cover uploaded by a member whom its recipient blocked', async () => {
  const { emma, haoran, match } = await createTestChat(world);
  const [reviewer, venue] = await Promise.all([world.member(), createTestVenue(world)]);
  const photo = await uploadTestPhoto(reviewer);
  await createTestReview(reviewer, venue, { photoIds: [photo.id] });
  await createTestProposal(world, emma, match, venue);
  const getCover = async () => (await fetchAllMessages(haoran, match))[0].content.proposal.venue.cover;
  expect(await getCover()).toEqual(photo);

  await blockTestMember(haoran, reviewer);

  expect(await getCover()).toBeNull();
});
