import { randomUUID } from 'node:crypto';
import { feed } from '@expat/contract/feed';
import { media } from '@expat/contract/media';
import { expect, test } from 'vitest';
import { setPostHidden } from '../../../server/src/features/feed/index.ts';
import { createTestEvent } from '../../support/events.ts';
import { createTestPost, getTestPost, getTotalPoints } from '../../support/feed.ts';
import { uploadTestPhoto, uploadTestVideo } from '../../support/media.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();

const hidePost = (post, isHidden = true) =>
  world.sql.begin((tx) => setPostHidden(world.ctx, tx, post.id, isHidden));
const listPosts = async (author) => (await author.call(feed.listByMember, { memberId: author.id })).items;
const updatePost = (author, post, changes) =>
  author.call(feed.updatePost, { ...post, postId: post.id, ...changes });

test('a post keeps its photos in the order given', async () => {
  const author = await world.member();
  const photos = await Promise.all(Array.from({ length: 9 }, () => uploadTestPhoto(author)));

  const post = await createTestPost(author, { text: '', photoIds: photos.map(({ id }) => id) });

  expect((await getTestPost(await world.member(), post)).photos).toEqual(photos);
});

test('a post can hold a video', async () => {
  const author = await world.member();
  const video = await uploadTestVideo(author);

  const post = await createTestPost(author, { videoId: video.id });

  expect((await getTestPost(author, post)).video).toEqual(video);
});

test.each([
  ['no text or media', { text: ' \u200b\u200d ' }],
  ['2,001 characters', { text: '好'.repeat(2001) }],
  ['10 photos', { photoIds: Array.from({ length: 10 }, () => randomUUID()) }],
  ['a repeated photo', { photoIds: Array(2).fill(randomUUID()) }],
  ['photos and a video', { photoIds: [randomUUID()], videoId: randomUUID() }],
])('a post with %s is invalid', async (_name, overrides) => {
  await expectRefusal(createTestPost(await world.member(), overrides), 'invalid_input');
});

test('the length limit counts an emoji sequence as one character', async () => {
  const author = await world.member();
  const post = await createTestPost(author, { text: '👨‍👩‍👧'.repeat(2000) });

  expect((await getTestPost(author, post)).text).toBe(post.text);
});

test('a post with another member’s photo is rejected and its id stays usable', async () => {
  const author = await world.member();
  const id = randomUUID();
  const photo = await uploadTestPhoto(await world.member());

  await expectRefusal(createTestPost(author, { id, photoIds: [photo.id] }), 'not_found');
  await createTestPost(author, { id });

  expect(await listPosts(author)).toMatchObject([{ id, photos: [] }]);
});

test('a tagged venue determines the city', async () => {
  const author = await world.member();
  const venue = await createTestVenue(world, { cityId: cities.bangkok });

  const post = await createTestPost(author, { venueId: venue.id, cityId: cities.shanghai });

  expect(await getTestPost(author, post)).toMatchObject({
    venue: { id: venue.id },
    city: { id: cities.bangkok },
  });
});

test('a post can tag an event', async () => {
  const author = await world.member();
  const event = await createTestEvent(world);

  const post = await createTestPost(author, { eventId: event.id });

  expect((await getTestPost(author, post)).event.id).toBe(event.id);
});

test('a tag of a merged venue resolves to the remaining venue', async () => {
  const author = await world.member();
  const target = await createTestVenue(world);
  const merged = await createTestVenue(world, { status: 'merged', mergedInto: target.id });

  const post = await createTestPost(author, { venueId: merged.id });

  expect((await getTestPost(author, post)).venue.id).toBe(target.id);
});

test('a hidden venue cannot be tagged', async () => {
  const venue = await createTestVenue(world, { status: 'hidden' });

  await expectRefusal(createTestPost(await world.member(), { venueId: venue.id }), 'post_venue_unavailable');
});

test('concurrent retries of one id create one post and 2 points', async () => {
  const author = await world.member();
  const id = randomUUID();

  await Promise.all(Array.from({ length: 10 }, () => createTestPost(author, { id })));

  expect(await listPosts(author)).toHaveLength(1);
  expect(await getTotalPoints(world, author)).toBe(2);
});

test('a late retry does not recreate a deleted post', async () => {
  const author = await world.member();
  const post = await createTestPost(author);
  await author.call(feed.deletePost, { postId: post.id });

  await createTestPost(author, post);

  expect(await listPosts(author)).toEqual([]);
  expect(await getTotalPoints(world, author)).toBe(0);
});

test('another member cannot reuse a post’s id', async () => {
  const post = await createTestPost(await world.member());

  await expectRefusal(createTestPost(await world.member(), post), 'id_taken');
});

test('an edit is marked only if it changes the post', async () => {
  const author = await world.member();
  const post = await createTestPost(author);

  expect((await updatePost(author, post, {})).editedAt).toBeNull();
  expect(await updatePost(author, post, { text: '改了' })).toMatchObject({
    text: '改了',
    editedAt: expect.any(String),
  });
});

test('only the author can edit or delete a post', async () => {
  const post = await createTestPost(await world.member());
  const editor = await world.editor();

  await expectRefusal(updatePost(editor, post, { text: 'Replaced' }), 'not_found');
  await expectRefusal(editor.call(feed.deletePost, { postId: post.id }), 'not_found');
});

test('deleting a post deletes its photo files', async () => {
  const author = await world.member();
  const photo = await uploadTestPhoto(author);
  const post = await createTestPost(author, { photoIds: [photo.id] });

  await author.call(feed.deletePost, { postId: post.id });
  await world.ctx.jobs.drain();

  expect((await world.guest.send(media.photoFile, { photoId: photo.id, size: 'full' })).status).toBe(404);
});

test('an edited hidden post stays visible only to its author', async () => {
  const author = await world.member();
  const post = await createTestPost(author);
  await hidePost(post);

  expect((await updatePost(author, post, { text: 'Reworded' })).isHidden).toBe(true);
  await expectRefusal(getTestPost(await world.member(), post), 'not_found');
});

test('the text of a hidden post cannot be reposted, even after deleting it', async () => {
  const author = await world.member();
  const post = await createTestPost(author);
  await hidePost(post);
  await author.call(feed.deletePost, { postId: post.id });

  await expectRefusal(createTestPost(author, { text: post.text }), 'post_text_hidden');
});

test('hiding a post removes its points, and restoring it twice returns them once', async () => {
  const author = await world.member();
  const post = await createTestPost(author);

  await hidePost(post);
  expect(await getTotalPoints(world, author)).toBe(0);

  await hidePost(post, false);
  await hidePost(post, false);
  expect(await getTotalPoints(world, author)).toBe(2);
});
