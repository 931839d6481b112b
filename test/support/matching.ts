import { matching } from '@expat/contract/matching';

/** Inserts both likes and an active match, without notifications or socket events. Returns `{ id }`. */
export async function createTestMatch(world, member, other) {
  const [userA, userB] = [member.id, other.id].sort();
  const createdAt = world.clock.now();
  await world.sql`
    insert into likes (from_id, to_id, value, created_at)
    values (${userA}, ${userB}, 'like', ${createdAt}), (${userB}, ${userA}, 'like', ${createdAt})`;
  const [match] = await world.sql`insert into matches ${world.sql({ userA, userB, createdAt })} returning id`;
  return match;
}

/** Returns the match, or null. */
export async function sendLike(member, other) {
  const { match } = await member.call(matching.recordDecision, { memberId: other.id, value: 'like' });
  return match;
}

export async function sendPass(member, other) {
  await member.call(matching.recordDecision, { memberId: other.id, value: 'pass' });
}

export async function getStackIds(member, filters = {}) {
  const { cards } = await member.call(matching.getStack, filters);
  return cards.map(({ profile }) => profile.id);
}

/** Empties every stack, for tests that share a world. */
export async function hideAllMembers(world) {
  await world.sql`update users set status = 'hidden'`;
}
