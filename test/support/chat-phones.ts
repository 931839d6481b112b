import { createTestChat } from './chat.ts';
import { test as base } from './phones.ts';

/** `pair` is a match of Emma and 浩然. `openChat` opens it on a member's phone, in that member's language. */
export const test = base.extend({
  pair: async ({ world }, use) =>
    use(await createTestChat(world, { tastes: ['sichuan'] }, { tastes: ['sichuan'] })),

  openChat: ({ pair, openPhone }, use) =>
    use((member) => openPhone({ member, language: member.locale, path: `/chats/${pair.match.id}` })),
});
