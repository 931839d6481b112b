export function createTestMembers(world, count) {
  return Promise.all(Array.from({ length: count }, () => world.member()));
}
