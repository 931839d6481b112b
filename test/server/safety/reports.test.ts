import { randomUUID } from 'node:crypto';
import { chat } from '@expat/contract/chat';
import { feed } from '@expat/contract/feed';
import { matching } from '@expat/contract/matching';
import { moderation } from '@expat/contract/moderation';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestChat, sendTestMessage } from '../../support/chat.ts';
import { createTestComment, createTestPost } from '../../support/feed.ts';
import { createTestGuide } from '../../support/guides.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import {
  blockTestMember,
  createTestReport,
  getTestCase,
  listTestInbox,
  reportByNewMembers,
} from '../../support/safety.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();
let editor;
beforeAll(async () => {
  editor = await world.editor();
});

function getCase(target) {
  return getTestCase(world, editor, target.id);
}

describe('auto-hide', () => {
  const targetFactories = {
    profile: (author) => author,
    review: async (author) => createTestReview(author, await createTestVenue(world)),
    post: (author) => createTestPost(author),
    comment: async (author) => createTestComment(author, await createTestPost(author)),
    story: (author) => createTestStory(author),
    venue: (author) => createTestVenue(world, { source: 'member', addedBy: author.id }),
    guide: async (author) => createTestGuide(author, [await createTestVenue(world)]),
  };

  test.each(Object.keys(targetFactories))(
    'the third reporter hides a %s, and its author is told',
    async (targetType) => {
      const author = await world.member({ isExpert: true });
      const target = await targetFactories[targetType](author);

      await reportByNewMembers(world, targetType, target.id, 2);
      expect(await getCase(target)).toMatchObject({ isHidden: false });
      await reportByNewMembers(world, targetType, target.id, 1);
      expect(await getCase(target)).toMatchObject({ isHidden: true, state: 'open', reporterCount: 3 });
      expect(await listTestInbox(author)).toMatchObject([{ kind: 'contentUnderReview', targetType }]);
    },
  );

  test('one member reporting three times hides nothing', async () => {
    const reporter = await world.member();
    const post = await createTestPost(await world.member());
    await Promise.all([1, 2, 3].map(() => createTestReport(reporter, 'post', post.id)));
    expect(await getCase(post)).toMatchObject({ isHidden: false, reporterCount: 1 });
  });

  test('simultaneous reports hide the target once', async () => {
    const author = await world.member();
    const post = await createTestPost(author);
    await reportByNewMembers(world, 'post', post.id, 8);
    expect(await listTestInbox(author)).toMatchObject([{ kind: 'contentUnderReview' }]);
  });

  test.each([
    ['an imported venue', 'venue', () => createTestVenue(world)],
    [
      'a verified venue',
      'venue',
      () => createTestVenue(world, { source: 'member', verifiedAt: world.clock.now() }),
    ],
    ['an editor’s list', 'guide', () => targetFactories.guide(editor)],
    ['an editor’s post', 'post', async () => createTestPost(await world.editor())],
  ])('%s is only queued', async (_name, targetType, createTarget) => {
    const target = await createTarget();
    await reportByNewMembers(world, targetType, target.id);
    expect(await getCase(target)).toMatchObject({ isHidden: false, state: 'open', reporterCount: 3 });
  });
});

describe('access', () => {
  test('a retried request stores one report', async () => {
    const [reporter, target, id] = [await world.member(), await world.member(), randomUUID()];
    await Promise.all([1, 2].map(() => createTestReport(reporter, 'profile', target.id, { id })));
    expect((await getCase(target)).reports).toHaveLength(1);
  });

  test('a member cannot report their own content', async () => {
    const author = await world.member();
    await expectRefusal(createTestReport(author, 'profile', author.id), 'own_content');
  });

  test('a message in another pair’s chat cannot be reported', async () => {
    const { emma, match } = await createTestChat(world);
    const message = await sendTestMessage(emma, match);
    await expectRefusal(createTestReport(editor, 'message', message.id), 'not_found');
  });

  test('a story draft cannot be reported', async () => {
    const draft = await createTestStory(await world.member(), { publish: false });
    await expectRefusal(createTestReport(editor, 'story', draft.id), 'not_found');
  });

  test.each([
    ['unmatches', ({ emma, match }) => emma.call(matching.endMatch, { matchId: match.id })],
    ['blocks the reporter', ({ emma, haoran }) => blockTestMember(emma, haoran)],
  ])('a message can be reported after its sender %s', async (_name, endChat) => {
    const { emma, haoran, match } = await createTestChat(world);
    const message = await sendTestMessage(emma, match, 'Send me money');
    await endChat({ emma, haoran, match });

    await createTestReport(haoran, 'message', message.id);
    expect((await getCase(message)).current.content.text).toBe('Send me money');
  });

  test('the response does not reveal who added a venue', async () => {
    const venue = await createTestVenue(world, { source: 'member', addedBy: (await world.member()).id });
    expect(await createTestReport(await world.member(), 'venue', venue.id)).toEqual({ author: null });
  });
});

describe('evidence', () => {
  test('the snapshot keeps the text and photo of a post that its author then deletes', async () => {
    const author = await world.member();
    const photo = await uploadTestPhoto(author);
    const post = await createTestPost(author, { text: 'Cheap visas', photoIds: [photo.id] });
    await reportByNewMembers(world, 'post', post.id, 1);
    await author.call(feed.deletePost, { postId: post.id });
    await world.runJobs();

    const detail = await getCase(post);
    expect(detail).toMatchObject({
      current: null,
      snapshots: [{ content: { text: 'Cheap visas', photoIds: [photo.id] } }],
    });
    const { dataUri } = await editor.call(moderation.getCasePhoto, { caseId: detail.id, photoId: photo.id });
    expect(dataUri).toMatch(/^data:image\/webp;base64,UklGR/);
  });

  test('the chat excerpt ends at the reported message', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await sendTestMessage(haoran, match, 'before');
    const message = await sendTestMessage(emma, match, 'reported');
    await sendTestMessage(haoran, match, 'after');

    await createTestReport(haoran, 'message', message.id, { includesChat: true });
    expect((await getCase(message)).reports[0].chatExcerpt).toMatchObject([
      { text: 'before', isFromReporter: true },
      { text: 'reported', isFromReporter: false },
    ]);
  });

  test('editors see no message or chat photo that the reporter did not include', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const photo = await uploadTestPhoto(emma, { matchId: match.id });
    await emma.call(chat.sendImage, { id: randomUUID(), matchId: match.id, photoId: photo.id });
    await createTestReport(haoran, 'profile', emma.id);

    const detail = await getCase(emma);
    expect(detail.reports[0].chatExcerpt).toEqual([]);
    await expectRefusal(
      editor.call(moderation.getCasePhoto, { caseId: detail.id, photoId: photo.id }),
      'not_found',
    );
  });

  test('a story is shown as plain text with its link targets', async () => {
    const bodyHtml = '<p>Tea &amp; cake &lt;3</p><p><a href="https://scam.example/">Book here</a></p>';
    const story = await createTestStory(await world.member(), { bodyHtml });
    await reportByNewMembers(world, 'story', story.id, 1);
    expect((await getCase(story)).current.content.text).toBe(
      'Tea & cake <3\n[https://scam.example/] Book here',
    );
  });
});
