import { randomUUID } from 'node:crypto';
import { media } from '@expat/contract/media';
import { stories } from '@expat/contract/stories';
import { beforeEach, describe, expect, test } from 'vitest';
import { moveStoriesToVenue, setStoryHidden } from '../../../server/src/features/stories/index.ts';
import { runTransaction } from '../../../server/src/platform/transaction.ts';
import { uploadTestPhoto, uploadTestVideo } from '../../support/media.ts';
import { createTestStory } from '../../support/stories.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';

const world = useWorld();
let author;
let reader;

beforeEach(async () => {
  [author, reader] = await Promise.all([world.member(), world.member()]);
});

const getStory = (member, { id }) => member.call(stories.getStory, { storyId: id });
const updateStory = (member, { id, ...content }, changes) =>
  member.call(stories.updateStory, { ...content, storyId: id, revisionId: randomUUID(), ...changes });
const deleteStory = (member, { id }) => member.call(stories.deleteStory, { storyId: id });
const setHidden = ({ id }, isHidden) =>
  runTransaction(world.ctx, (ctx, tx) => setStoryHidden(ctx, tx, id, isHidden));
const getPoints = async ({ id }) => (await world.sql`select points from users where id = ${id}`)[0].points;
const listIds = async (member, endpoint, input = {}) =>
  (await member.call(endpoint, input)).items.map(({ id }) => id);
const buildPhotoHtml = ({ id }) => `<img data-media-id="${id}">`;

describe('reading', () => {
  test('a story opens with its blocks, media, author and venues', async () => {
    const [photo, video, venue] = await Promise.all([
      uploadTestPhoto(author),
      uploadTestVideo(author),
      createTestVenue(world),
    ]);
    const bodyHtml = `<h2>清晨</h2><p>先吃<b>生煎</b>。</p>${buildPhotoHtml(photo)}<video data-media-id="${video.id}"></video>`;
    const story = await createTestStory(author, { bodyHtml, venueIds: [venue.id] });

    expect(await getStory(reader, story)).toMatchObject({
      author: { id: author.id },
      excerpt: '先吃生煎。',
      hasVideo: true,
      blocks: [
        { type: 'heading', spans: [{ text: '清晨' }] },
        { type: 'paragraph', spans: [{ text: '先吃' }, { text: '生煎', isBold: true }, { text: '。' }] },
        { type: 'photo', mediaId: photo.id },
        { type: 'video', mediaId: video.id },
      ],
      photos: [photo],
      videos: [video],
      venues: [{ id: venue.id }],
    });
  });

  test('the first photo is the cover until one is chosen', async () => {
    const [photo, cover] = await Promise.all([uploadTestPhoto(author), uploadTestPhoto(author)]);
    const story = await createTestStory(author, { bodyHtml: buildPhotoHtml(photo) });
    expect(await getStory(reader, story)).toMatchObject({ cover: photo, hasChosenCover: false });
    await updateStory(author, story, { coverId: cover.id });
    expect(await getStory(reader, story)).toMatchObject({ cover, hasChosenCover: true });
  });

  test.each([
    ['660 English words', 'word '.repeat(660), 3],
    ['2,000 Chinese characters', '字'.repeat(2000), 5],
  ])('%s give a reading time', async (_name, bodyHtml, expected) => {
    expect((await getStory(reader, await createTestStory(author, { bodyHtml }))).readingMinutes).toBe(
      expected,
    );
  });

  test("a member's stories page newest first", async () => {
    const olderStory = await createTestStory(author);
    world.clock.advance({ minutes: 1 });
    const newerStory = await createTestStory(author);
    const firstPage = await reader.call(stories.listByMember, { memberId: author.id, limit: 1 });
    const secondIds = await listIds(reader, stories.listByMember, {
      memberId: author.id,
      cursor: firstPage.next,
    });
    expect([firstPage.items[0].id, ...secondIds]).toEqual([newerStory.id, olderStory.id]);
  });

  test.each([
    ['a draft', { publish: false }, () => undefined],
    ['a hidden story', {}, (story) => setHidden(story, true)],
    ['a deleted story', {}, (story) => deleteStory(author, story)],
    [
      'a story across a block',
      {},
      () => world.sql`insert into blocks values (${author.id}, ${reader.id}, now())`,
    ],
  ])('%s cannot be opened or listed by others', async (_name, overrides, withholdStory) => {
    const story = await createTestStory(author, overrides);
    await withholdStory(story);
    await expectRefusal(getStory(reader, story), 'not_found');
    expect(await listIds(reader, stories.listLatest)).not.toContain(story.id);
    expect(await listIds(reader, stories.listByMember, { memberId: author.id })).toEqual([]);
  });
});

describe('drafts and publishing', () => {
  test('an untitled draft is listed for its author and earns nothing', async () => {
    const draft = await createTestStory(author, { title: '', publish: false });
    expect(await listIds(author, stories.listDrafts)).toEqual([draft.id]);
    expect(await getPoints(author)).toBe(0);
  });

  test('publishing a draft moves it from the drafts to the latest stories', async () => {
    const draft = await createTestStory(author, { publish: false });
    await updateStory(author, draft, { publish: true });
    expect(await listIds(author, stories.listDrafts)).toEqual([]);
    expect(await listIds(reader, stories.listLatest)).toContain(draft.id);
  });

  test('simultaneous publications earn 20 points once', async () => {
    const draft = await createTestStory(author, { publish: false });
    await Promise.all(Array.from({ length: 5 }, () => updateStory(author, draft, { publish: true })));
    expect(await getPoints(author)).toBe(20);
  });

  test.each([{ title: ' \u200b' }, { bodyHtml: '<p><br></p><script>alert(1)</script>' }])(
    'publishing %o is refused',
    async (overrides) => {
      await expectRefusal(createTestStory(author, overrides), 'story_incomplete');
    },
  );

  test('a body over 200 kB is refused', async () => {
    await expectRefusal(createTestStory(author, { bodyHtml: '字'.repeat(70_000) }), 'story_too_long');
  });

  test('a repeated creation does not restore a deleted story', async () => {
    const story = await createTestStory(author);
    await deleteStory(author, story);
    await createTestStory(author, story);
    await expectRefusal(getStory(author, story), 'not_found');
  });
});

describe('editing and deleting', () => {
  test('a repeated revision does not overwrite a later one', async () => {
    const story = await createTestStory(author);
    const firstRevision = { revisionId: randomUUID(), title: 'First' };
    await updateStory(author, story, firstRevision);
    await updateStory(author, story, { title: 'Second' });
    await updateStory(author, story, firstRevision);
    expect((await getStory(reader, story)).title).toBe('Second');
  });

  test('saving a published story as a draft leaves it published', async () => {
    const story = await createTestStory(author);
    await updateStory(author, story, { publish: false });
    expect(await getStory(reader, story)).toMatchObject({ state: 'published', editedAt: expect.any(String) });
  });

  test('only the author can edit or delete', async () => {
    const story = await createTestStory(author);
    await expectRefusal(updateStory(reader, story), 'not_found');
    await expectRefusal(deleteStory(reader, story), 'not_found');
  });

  test('editing a hidden story restores neither it nor its points', async () => {
    const story = await createTestStory(author);
    await setHidden(story, true);
    await updateStory(author, story, { title: 'Edited', publish: true });
    expect((await getStory(author, story)).state).toBe('hidden');
    expect(await getPoints(author)).toBe(0);
  });

  test('the text of a hidden story cannot be published again after deleting it', async () => {
    const story = await createTestStory(author);
    await setHidden(story, true);
    await deleteStory(author, story);
    await expectRefusal(createTestStory(author, { title: 'Another title' }), 'story_text_hidden');
  });

  test('restoring a hidden story returns its points once', async () => {
    const story = await createTestStory(author);
    for (const isHidden of [true, false, false]) await setHidden(story, isHidden);
    expect(await getPoints(author)).toBe(20);
  });

  test('restoring never publishes a draft', async () => {
    const draft = await createTestStory(author, { publish: false });
    for (const isHidden of [true, false]) await setHidden(draft, isHidden);
    expect((await getStory(author, draft)).state).toBe('draft');
  });

  test('deleting removes the points and the media', async () => {
    const photo = await uploadTestPhoto(author);
    await deleteStory(author, await createTestStory(author, { bodyHtml: buildPhotoHtml(photo) }));
    await world.runJobs();
    expect(await getPoints(author)).toBe(0);
    expect((await world.guest.send(media.photoFile, { photoId: photo.id, size: 'card' })).status).toBe(404);
  });
});

describe('sanitising', () => {
  test('scripts, event handlers and javascript: links are not stored', async () => {
    const bodyHtml =
      '<p onclick="alert(1)">Hi <a href="javascript:alert(1)">there</a></p><script>alert(1)</script><img src=x onerror="alert(1)">';
    const story = await createTestStory(author, { bodyHtml });
    const [row] = await world.sql`select body_html, blocks from stories where id = ${story.id}`;
    expect(row).toEqual({
      bodyHtml: '<p>Hi there</p>',
      blocks: [{ type: 'paragraph', spans: [{ text: 'Hi there' }] }],
    });
  });

  test("another member's media is dropped from the body and the cover", async () => {
    const [photo, video] = await Promise.all([uploadTestPhoto(reader), uploadTestVideo(reader)]);
    const bodyHtml = `<p>Mine</p>${buildPhotoHtml(photo)}<video data-media-id="${video.id}"></video>`;
    const story = await createTestStory(author, { bodyHtml, coverId: photo.id });
    expect(await getStory(author, story)).toMatchObject({
      blocks: [{ type: 'paragraph' }],
      photos: [],
      videos: [],
      cover: null,
    });
  });

  test('a missing upload is refused, not dropped', async () => {
    await expectRefusal(
      createTestStory(author, { bodyHtml: buildPhotoHtml({ id: randomUUID() }) }),
      'story_media_missing',
    );
  });
});

describe('venue tags', () => {
  test('an unknown venue is refused', async () => {
    await expectRefusal(createTestStory(author, { venueIds: [randomUUID()] }), 'not_found');
  });

  test('merging two tagged venues leaves one tag', async () => {
    const [source, target] = await Promise.all([createTestVenue(world), createTestVenue(world)]);
    const story = await createTestStory(author, { venueIds: [source.id, target.id] });
    await world.sql.begin((tx) => moveStoriesToVenue(tx, source.id, target.id));
    expect((await getStory(reader, story)).venues).toMatchObject([{ id: target.id }]);
  });
});
