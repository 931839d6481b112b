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
