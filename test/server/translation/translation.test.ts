import { randomUUID } from 'node:crypto';
import { safety } from '@expat/contract/safety';
import { translation } from '@expat/contract/translation';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { demoChatLines } from '../../../dev/seed/chat-lines.ts';
import { createTestChat, sendTestMessage } from '../../support/chat.ts';
import { createTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const sentence = demoChatLines.askAboutSpice;

/** Each kind of content, written in Chinese by 浩然. `create` returns its id. */
const contentKinds = [
  {
    kind: 'message',
    create: async ({ haoran, match }) => (await sendTestMessage(haoran, match, sentence.zh)).id,
    hide: (id) => world.sql`update messages set status = 'hidden' where id = ${id}`,
  },
  {
    kind: 'review',
    create: async ({ haoran }) =>
      (await createTestReview(haoran, await createTestVenue(world), { body: sentence.zh, lang: 'zh' })).id,
    hide: (id) => world.sql`update reviews set status = 'hidden' where id = ${id}`,
  },
  {
    kind: 'post',
    async create({ haoran }) {
      const post = {
        id: randomUUID(),
        authorId: haoran.id,
        text: sentence.zh,
        cityId: cities.shanghai,
        createdAt: world.clock.now(),
      };
      await world.sql`insert into posts ${world.sql(post)}`;
      return post.id;
    },
    hide: (id) => world.sql`update posts set status = 'hidden' where id = ${id}`,
  },
  {
    kind: 'bio',
    create: ({ haoran }) => haoran.id,
    hide: (id) => world.sql`update users set is_withheld = true where id = ${id}`,
  },
];

function translateToEnglish(member, kind, id) {
  return member.call(translation.translateContent, { kind, id, targetLocale: 'en' });
}

describe.each(contentKinds)('a $kind', ({ kind, create, hide }) => {
  async function createContent() {
    const testChat = await createTestChat(world, {}, { bio: sentence.zh });
    return { ...testChat, id: await create(testChat) };
  }

  test('is translated', async () => {
    const { emma, id } = await createContent();
    expect(await translateToEnglish(emma, kind, id)).toEqual({ text: sentence.en });
  });

  test('is not translated across a block', async () => {
    const { emma, haoran, id } = await createContent();
    await haoran.call(safety.blockMember, { memberId: emma.id });

    await expectRefusal(translateToEnglish(emma, kind, id), 'not_found');
  });

  test('is not translated once hidden', async () => {
    const { emma, id } = await createContent();
    await hide(id);

    await expectRefusal(translateToEnglish(emma, kind, id), 'not_found');
  });
});

test("a message from another pair's chat never reaches the translator", async () => {
  const { haoran, match } = await createTestChat(world);
  const message = await sendTestMessage(haoran, match, '悄悄话');

  await expectRefusal(translateToEnglish(await world.member(), 'message', message.id), 'not_found');
  expect(world.standIns.translator.requests.map(({ q }) => q)).not.toContain('悄悄话');
});

test('a translator error is reported as translation_failed', async () => {
  const member = await world.member({ bio: sentence.zh });
  vi.spyOn(world.ctx.translator, 'translateText').mockRejectedValueOnce(new Error('HTTP 429'));

  await expectRefusal(translateToEnglish(member, 'bio', member.id), 'translation_failed');
});

test('a server without a translator responds with not_configured', async () => {
  const member = await world.member({ bio: sentence.zh });
  const translatorGetter = vi.spyOn(world.ctx, 'translator', 'get').mockReturnValue(undefined);
  onTestFinished(() => translatorGetter.mockRestore());

  await expectRefusal(translateToEnglish(member, 'bio', member.id), 'not_configured');
});
