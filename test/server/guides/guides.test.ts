import { randomUUID } from 'node:crypto';
import { curation } from '@expat/contract/curation';
import { guides } from '@expat/contract/guides';
import { describe, expect, test } from 'vitest';
import { deleteExpertLists, setGuideHidden } from '../../../server/src/features/guides/index.ts';
import { buildTestGuideContent, createTestGuide } from '../../support/guides.ts';
import { insertTestBlock } from '../../support/feed.ts';
import { uploadTestPhoto } from '../../support/media.ts';
import { createTestReview } from '../../support/reviews.ts';
import { expectRefusal, useWorld } from '../../support/use-world.ts';
import { createTestVenue } from '../../support/venues.ts';
import { cities } from '../../support/world.ts';

const world = useWorld();
const article = { kind: 'guide', body: { en: 'Start at the river.', zh: '从江边出发。' } };
const hotelLink = { kind: 'hotel', url: 'https://hotels.example/shanghai' };

const createExpert = () => world.member({ isExpert: true });
const createVenues = (count) => Promise.all(Array.from({ length: count }, () => createTestVenue(world)));
const getGuide = (reader, { id }) => reader.call(guides.getGuide, { guideId: id });
const getEntryIds = async (reader, guide) =>
  (await getGuide(reader, guide)).entries.map(({ venue }) => venue.id);

function updateGuide(author, { id }, venues, overrides) {
  const content = buildTestGuideContent(venues, overrides);
  return author.call(guides.updateGuide, { guideId: id, revisionId: randomUUID(), ...content });
}

describe('permissions', () => {
  test.each([
    ['a member cannot publish a list', {}, {}],
    ['an expert cannot publish a guide', { isExpert: true }, article],
    ['an expert cannot set partner links', { isExpert: true }, { partnerLinks: [hotelLink] }],
  ])('%s', async (_name, columns, overrides) => {
    await expectRefusal(
      createTestGuide(await world.member(columns), await createVenues(1), overrides),
      'forbidden',
    );
  });

  test("an expert's list names its author, and editorial content does not", async () => {
    const [expert, editor, venues] = await Promise.all([createExpert(), world.editor(), createVenues(1)]);
    expect(await getGuide(editor, await createTestGuide(expert, venues))).toMatchObject({
      expert: { id: expert.id },
    });
    expect(await getGuide(expert, await createTestGuide(editor, venues))).toMatchObject({ expert: null });
  });

  test("an editor can edit another editor's guide and keep its cover", async () => {
    const [author, colleague] = await Promise.all([world.editor(), world.editor()]);
    const cover = await uploadTestPhoto(author);
    const guide = await createTestGuide(author, [], { ...article, coverId: cover.id });
    await updateGuide(colleague, guide, [], { ...article, coverId: cover.id, partnerLinks: [hotelLink] });
    expect(await getGuide(author, guide)).toMatchObject({ cover, partnerLinks: [hotelLink] });
  });

  test("only its author can change an expert's list", async () => {
    const venues = await createVenues(1);
    const list = await createTestGuide(await createExpert(), venues);
    for (const other of [await createExpert(), await world.editor()]) {
      await expectRefusal(updateGuide(other, list, venues), 'forbidden');
      await expectRefusal(other.call(guides.deleteGuide, { guideId: list.id }), 'forbidden');
    }
  });

  test('an expert cannot change an editorial list', async () => {
    const venues = await createVenues(1);
    const list = await createTestGuide(await world.editor(), venues);
    await expectRefusal(updateGuide(await createExpert(), list, venues), 'forbidden');
  });

  test("an expert's managed lists are only their own", async () => {
    const [expert, venues] = await Promise.all([createExpert(), createVenues(1)]);
    const own = await createTestGuide(expert, venues);
    await createTestGuide(await world.editor(), venues);
    expect((await expert.call(guides.listManaged, {})).items).toMatchObject([{ id: own.id }]);
  });
});

describe('content', () => {
  test.each([
    ['a missing Chinese title', { title: { en: 'Cafés', zh: ' ' } }],
    ['a body in one language', { body: { en: 'Only English', zh: '' } }],
    ['a guide without a body', { kind: 'guide' }],
    ['a list without venues', { entries: [] }],
    ['an http partner link', { partnerLinks: [{ kind: 'hotel', url: 'http://hotels.example/' }] }],
  ])('%s is rejected', async (_name, overrides) => {
    await expectRefusal(
      createTestGuide(await world.editor(), await createVenues(1), overrides),
      'invalid_input',
    );
  });

  test('an edit reorders the venues', async () => {
    const [editor, [first, second, third]] = await Promise.all([world.editor(), createVenues(3)]);
    const list = await createTestGuide(editor, [first, second, third]);
    await updateGuide(editor, list, [third, first, third]);
    expect(await getEntryIds(editor, list)).toEqual([third.id, first.id]);
  });

  test('a late retry of an edit does not overwrite a later edit', async () => {
    const [editor, [first, second]] = await Promise.all([world.editor(), createVenues(2)]);
    const list = await createTestGuide(editor, [first, second]);
    const revisionId = randomUUID();
    await updateGuide(editor, list, [first], { revisionId });
    await updateGuide(editor, list, [second]);
    await updateGuide(editor, list, [first], { revisionId });
    expect(await getEntryIds(editor, list)).toEqual([second.id]);
  });

  test('a late retry does not recreate a deleted list', async () => {
    const [editor, venues] = await Promise.all([world.editor(), createVenues(1)]);
    const list = await createTestGuide(editor, venues);
    await editor.call(guides.deleteGuide, { guideId: list.id });
    await createTestGuide(editor, venues, { id: list.id });
    await expectRefusal(getGuide(editor, list), 'not_found');
  });

  test('an unavailable venue is reported by its number', async () => {
    const venues = [await createTestVenue(world), await createTestVenue(world, { status: 'hidden' })];
    await expect(createTestGuide(await world.editor(), venues)).rejects.toMatchObject({
      code: 'guide_venue_unavailable',
      details: { entryNumber: 2 },
    });
  });

  test("a list without a cover uses its first venue's", async () => {
    const [editor, venues] = await Promise.all([world.editor(), createVenues(2)]);
    const photo = await uploadTestPhoto(editor);
    await createTestReview(editor, venues[0], { photoIds: [photo.id] });
    expect(await getGuide(editor, await createTestGuide(editor, venues))).toMatchObject({
      cover: photo,
      hasChosenCover: false,
    });
  });

  test('merging two listed venues leaves one entry', async () => {
    const [editor, [duplicate, other, target]] = await Promise.all([world.editor(), createVenues(3)]);
    const listWithBoth = await createTestGuide(editor, [duplicate, other, target]);
    const listWithDuplicate = await createTestGuide(editor, [duplicate]);
    await editor.call(curation.mergeVenue, { venueId: duplicate.id, targetVenueId: target.id });

    expect(await getEntryIds(editor, listWithBoth)).toEqual([other.id, target.id]);
    expect(await getEntryIds(editor, listWithDuplicate)).toEqual([target.id]);
  });
});

describe('visibility', () => {
  test('a hidden list stays hidden from others after an edit', async () => {
    const [expert, reader, venues] = await Promise.all([createExpert(), world.member(), createVenues(1)]);
    const inLondon = { cityId: cities.london };
    const list = await createTestGuide(expert, venues, inLondon);
    await world.sql.begin((tx) => setGuideHidden(world.ctx, tx, list.id, true));
    await updateGuide(expert, list, venues, inLondon);

    expect(await getGuide(expert, list)).toMatchObject({ status: 'hidden' });
    await expectRefusal(getGuide(reader, list), 'not_found');
    expect((await reader.call(guides.listByCity, { ...inLondon, kind: 'list' })).items).toEqual([]);
  });

  test("a block hides an expert's list but not editorial content", async () => {
    const [expert, editor, reader, venues] = await Promise.all([
      createExpert(),
      world.editor(),
      world.member(),
      createVenues(1),
    ]);
    const inChengdu = { cityId: cities.chengdu };
    await createTestGuide(expert, venues, inChengdu);
    const editorial = await createTestGuide(editor, venues, inChengdu);
    for (const author of [expert, editor]) await insertTestBlock(world, reader, author);

    const page = await reader.call(guides.listByCity, { ...inChengdu, kind: 'list' });
    expect(page.items).toMatchObject([{ id: editorial.id }]);
  });

  test("account deletion removes an expert's lists and keeps editorial content", async () => {
    const [expert, editor, venues] = await Promise.all([createExpert(), world.editor(), createVenues(1)]);
    const expertList = await createTestGuide(expert, venues);
    const editorial = await createTestGuide(editor, venues);
    for (const { id } of [expert, editor]) await world.sql.begin((tx) => deleteExpertLists(tx, id));

    await expectRefusal(getGuide(editor, expertList), 'not_found');
    expect(await getGuide(expert, editorial)).toMatchObject({ id: editorial.id });
  });
});
