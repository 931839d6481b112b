import { feed } from '@expat/contract/feed';
import { media } from '@expat/contract/media';
import { moderation } from '@expat/contract/moderation';
import { venues } from '@expat/contract/venues';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestChat, fetchAllMessages, sendTestMessage } from '../../support/chat.ts';
import { createTestPost, getTestPost, getTotalPoints } from '../../support/feed.ts';
import { createTestGuide } from '../../support/guides.ts';
import { uploadTestPhoto, uploadTestVideo } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import {
  createTestReport,
  decideTestCase,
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

async function createReportedPost(reporterCount) {
  const author = await world.member();
  const post = await createTestPost(author);
  const [reporter] = await reportByNewMembers(world, 'post', post.id, reporterCount);
  world.clock.advance({ seconds: 1 });
  const editPost = () =>
    author.call(feed.updatePost, { postId: post.id, text: 'Edited', cityId: post.cityId });
  return { author, post, reporter, editPost };
}

function decideCase(target, action) {
  world.clock.advance({ seconds: 1 });
  return decideTestCase(world, editor, target.id, action);
}

describe('queue', () => {
  test('reports are grouped by target, oldest case first, with the most frequent reason first', async () => {
    const older = await createReportedPost(2);
    const newer = await createReportedPost(1);
    await createTestReport(newer.reporter, 'post', older.post.id, { reason: 'scam' });

    const { items } = await editor.call(moderation.listCases, { limit: 50 });
    expect(items.slice(-2)).toMatchObject([
      { targetId: older.post.id, reporterCount: 3, reasons: ['spam', 'scam'], excerpt: older.post.text },
      { targetId: newer.post.id, reporterCount: 1 },
    ]);
  });

  test('a hidden case moves from the open list to the hidden list', async () => {
    const { post } = await createReportedPost(1);
    await decideCase(post, 'hide');

    const listTargetIds = async (state) =>
      (await editor.call(moderation.listCases, { state })).items.map((item) => item.targetId);
    expect(await listTargetIds('open')).not.toContain(post.id);
    expect(await listTargetIds('hidden')).toContain(post.id);
  });
});

describe('decisions', () => {
  test('hiding a review corrects the average and the points, and restoring returns both', async () => {
    const [venue, author] = [await createTestVenue(world), await world.member()];
    await createTestReview(await world.member(), venue, { rating: 5 });
    const review = await createTestReview(author, venue, { rating: 2 });
    await reportByNewMembers(world, 'review', review.id, 1);
    const getTotals = async () => ({
      avgRating: (await editor.call(venues.get, { venueId: venue.id })).avgRating,
      points: await getTotalPoints(world, author),
    });

    await decideCase(review, 'hide');
    expect(await getTotals()).toEqual({ avgRating: 5, points: 0 });
    await decideCase(review, 'restore');
    expect(await getTotals()).toEqual({ avgRating: 3.5, points: 10 });
  });

  test('hiding a message removes its text from the chat', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    const message = await sendTestMessage(emma, match, 'An insult');
    await createTestReport(haoran, 'message', message.id);
    await decideCase(message, 'hide');
    expect(JSON.stringify(await fetchAllMessages(haoran, match))).not.toContain('An insult');
  });

  test('a hidden profile can be reported again, because its member can still chat', async () => {
    const { emma, haoran, match } = await createTestChat(world);
    await reportByNewMembers(world, 'profile', emma.id, 1);
    await decideCase(emma, 'hide');
    await sendTestMessage(emma, match, 'A threat');

    await createTestReport(haoran, 'profile', emma.id, { includesChat: true });

    expect(await getTestCase(world, editor, emma.id)).toMatchObject({
      state: 'open',
      isHidden: true,
      reports: [{ state: 'open', chatExcerpt: [{ text: 'A threat' }] }, { state: 'closed' }],
    });
  });

  test('a kept version is not auto-hidden again', async () => {
    const { post, reporter } = await createReportedPost(3);
    await decideCase(post, 'keep');
    await reportByNewMembers(world, 'post', post.id);
    expect(await getTestPost(reporter, post)).toMatchObject({ id: post.id });
  });

  test('an edit after a keep can be auto-hidden', async () => {
    const { post, reporter, editPost } = await createReportedPost(3);
    await decideCase(post, 'keep');
    await editPost();
    await reportByNewMembers(world, 'post', post.id);
    await expectRefusal(getTestPost(reporter, post), 'not_found');
  });

  test('an editor cannot keep a version that they have not seen', async () => {
    const { post, editPost } = await createReportedPost(3);
    const { id, current } = await getTestCase(world, editor, post.id);
    await editPost();
    await expectRefusal(
      editor.call(moderation.keepContent, { caseId: id, version: current.version }),
      'content_changed',
    );
  });

  test('of simultaneous decisions, one succeeds', async () => {
    const { post } = await createReportedPost(1);
    const { id } = await getTestCase(world, editor, post.id);
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => editor.send(moderation.hideContent, { caseId: id })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409]);
  });

  test.each(['hide', 'keep'])('%s closes a case whose content is deleted', async (action) => {
    const { author, post } = await createReportedPost(3);
    await author.call(feed.deletePost, { postId: post.id });
    await decideCase(post, action);
    expect(await getTestCase(world, editor, post.id)).toMatchObject({ reporterCount: 0, snapshots: [] });
  });

  test.each([
    ['hide', 1, ['contentHidden'], 'reportUpheld'],
    ['keep', 3, ['contentRestored', 'contentUnderReview'], 'reportDismissed'],
    ['keep', 1, [], 'reportDismissed'],
  ])(
    '%s after %i reports tells the author %j and the reporter %s',
    async (action, count, authorKinds, reporterKind) => {
      const { author, post, reporter } = await createReportedPost(count);
      await decideCase(post, action);

      expect(await listTestInbox(author)).toMatchObject(authorKinds.map((kind) => ({ kind, actor: null })));
      expect(await listTestInbox(reporter)).toMatchObject([{ kind: reporterKind, targetType: 'post' }]);
    },
  );

  test('the log names the editor, the action and the target', async () => {
    const { author, post } = await createReportedPost(1);
    await decideCase(post, 'hide');

    const { items } = await editor.call(moderation.listLogEntries, { limit: 1 });
    expect(items).toMatchObject([
      { editor: { id: editor.id }, action: 'case.hide', target: { name: { en: author.displayName } } },
    ]);
  });
});

describe('the media of hidden content', () => {
  async function createHiddenStory() {
    const author = await world.member();
    const [photo, video] = [await uploadTestPhoto(author), await uploadTestVideo(author)];
    const story = await createTestStory(author, {
      bodyHtml: `<video data-media-id="${video.id}"></video>`,
      coverId: photo.id,
    });
    await reportByNewMembers(world, 'story', story.id, 1);
    await decideCase(story, 'hide');
    return { story, photoId: photo.id, videoId: video.id };
  }

  async function fetchPublicStatuses({ photoId, videoId }) {
    const photoResponse = await world.guest.send(media.photoFile, { photoId, size: 'thumb' });
    const videoResponse = await world.guest.send(media.videoFile, { videoId });
    return [photoResponse.status, videoResponse.status];
  }

  test('is no longer served at its public URLs', async () => {
    expect(await fetchPublicStatuses(await createHiddenStory())).toEqual([404, 404]);
  });

  test('is served again after a restore', async () => {
    const { story, ...mediaIds } = await createHiddenStory();

    await decideCase(story, 'restore');

    expect(await fetchPublicStatuses(mediaIds)).toEqual([200, 200]);
  });

  test('stays available through its case', async () => {
    const { story, photoId, videoId } = await createHiddenStory();
    const { id: caseId } = await getTestCase(world, editor, story.id);

    expect((await editor.send(moderation.getCasePhoto, { caseId, photoId })).status).toBe(200);
    expect((await editor.send(media.videoFile, { videoId, caseId })).status).toBe(200);
  });
});

describe('a case about an editor', () => {
  let reportedEditor;
  let photo;
  let reportedCase;

  beforeAll(async () => {
    reportedEditor = await world.editor();
    photo = await uploadTestPhoto(reportedEditor);
    const post = await createTestPost(reportedEditor, { photoIds: [photo.id] });
    await reportByNewMembers(world, 'post', post.id, 1);
    reportedCase = await getTestCase(world, editor, post.id);
  });

  test('is listed only for the other editors', async () => {
    const listCaseIds = async (viewer) =>
      (await viewer.call(moderation.listCases, { limit: 50 })).items.map(({ id }) => id);
    expect(await listCaseIds(editor)).toContain(reportedCase.id);
    expect(await listCaseIds(reportedEditor)).not.toContain(reportedCase.id);
  });

  test.each(['getCase', 'getCasePhoto', 'hideContent', 'keepContent'])(
    '%s refuses that editor',
    async (endpointName) => {
      const input = { caseId: reportedCase.id, photoId: photo.id, version: reportedCase.current.version };
      await expectRefusal(reportedEditor.call(moderation[endpointName], input), 'not_found');
    },
  );

  test('is open to that editor if its target is an editorial list', async () => {
    const guide = await createTestGuide(reportedEditor, [await createTestVenue(world)]);
    await reportByNewMembers(world, 'guide', guide.id, 1);
    expect(await getTestCase(world, reportedEditor, guide.id)).toMatchObject({ state: 'open' });
  });
});

describe('members', () => {
  async function searchMemberIds(input) {
    return (await editor.call(moderation.searchMembers, input)).items.map(({ id }) => id);
  }

  test('granting the Expert badge twice notifies the member once', async () => {
    const member = await world.member();
    await Promise.all(
      [1, 2].map(() => editor.call(moderation.setExpertBadge, { memberId: member.id, isExpert: true })),
    );

    expect(await searchMemberIds({ filter: 'experts' })).toEqual([member.id]);
    expect(await listTestInbox(member)).toMatchObject([{ kind: 'expertGranted' }]);
  });

  test('search finds a member by part of the name or by the whole address, as typed', async () => {
    const member = await world.member({
      displayName: "Quinn O'Hara 100% \\ 小鹿",
      address: '+8613800138000',
    });
    for (const query of ['qUINN', '鹿', '%', '\\', "uinn o'hara 100% \\ 小", '138 0013 8000']) {
      expect(await searchMemberIds({ query }), query).toEqual([member.id]);
    }
  });
});
