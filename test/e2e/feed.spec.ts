import {
  createTestFollow,
  createTestPost,
  getTestPost,
  insertTestPosts,
  scrollToPost,
} from '../support/feed.ts';
import { getButton } from '../support/locators.ts';
import { createTestImageFile, getMediaFixturePath } from '../support/media.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';
import { cities } from '../support/world.ts';

test('a new member follows a suggested expert, then likes and comments on their post', async ({
  world,
  openPhone,
}) => {
  const expert = await world.member({ isExpert: true });
  const post = await createTestPost(expert);
  const phone = await openPhone({ member: await world.member(), path: '/feed' });

  await getButton(phone, 'Follow').click();
  await phone.getByRole('checkbox', { name: 'Like' }).click();
  await getButton(phone, 'Comment').click();
  for (const text of ['Which end of the road?', '下次一起去']) {
    await phone.getByLabel('Add a comment').fill(text);
    await getButton(phone, 'Send comment').click();
    await expect(phone.getByTestId('list-row').getByText(text)).toBeVisible();
    await expect(phone.getByLabel('Add a comment')).toHaveValue('');
  }
  await getButton(phone, 'Back').click();

  const card = phone.getByRole('article');
  await expect(card.getByRole('checkbox', { name: '1 like' })).toBeChecked();
  await expect(getButton(card, '2 comments')).toBeVisible();
  expect(await getTestPost(expert, post)).toMatchObject({ likeCount: 1, commentCount: 2 });
});

test('an author posts photos about a place abroad, edits the post, sees its points and deletes it', async ({
  world,
  openPhone,
}) => {
  // Mid-month, because the leaderboard resets on the 1st.
  world.clock.set('2031-03-15T12:00:00+08:00');
  await createTestVenue(world, { nameEn: 'Longtail Noodles', cityId: cities.bangkok });
  const phone = await openPhone({ member: await world.member(), path: '/feed' });

  await getButton(phone, 'Compose').click();
  await getButton(phone, 'Write a post').click();
  await getButton(phone, 'Add photos').click();
  await phone.pickFiles([await createTestImageFile(), await createTestImageFile()]);
  await getButton(phone, 'Photo 2 of 2').waitFor();
  await phone.getByRole('button', { name: /^City/ }).click();
  await phone.runSearch('曼谷');
  await phone.getByRole('button', { name: /^Bangkok/ }).click();
  await phone.getByRole('button', { name: /^Place/ }).click();
  await phone.getByRole('button', { name: /Longtail Noodles/ }).click();
  await getButton(phone, 'Post').click();

  const card = phone.getByRole('article');
  await expect(card).toContainText(/Bangkok.*Longtail Noodles/);
  await getButton(card, 'Photo 2 of 2').click();
  await expect(phone.getByText('2 / 2')).toBeVisible();
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Post options').click();
  await getButton(phone, 'Edit').click();
  await phone.getByLabel('Your post').fill('Seven bowls.');
  await getButton(phone, 'Save').click();
  await expect(card).toContainText(/Edited.*Seven bowls/);

  await getButton(phone, 'Leaderboard').click();
  await expect(phone.getByRole('group', { name: 'Your rank' }).getByLabel('2 points')).toBeVisible();
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Post options').click();
  await getButton(phone, 'Delete').click();
  await getButton(phone.getByRole('dialog', { name: 'Delete this post?' }), 'Delete').click();
  await expect(phone.getByText('Posts from people you follow appear here')).toBeVisible();
  await getButton(phone, 'Leaderboard').click();
  await expect(phone.getByRole('group', { name: 'Your rank' })).toContainText('Unranked');
});

test('181 seconds of video is refused with the draft kept, and a shorter video posts and plays', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone({ member: await world.member(), path: '/compose' });
  await phone.getByLabel('Your post').fill('The ferry at dusk');
  await getButton(phone, 'Add video').click();
  await phone.pickFiles(getMediaFixturePath('181-seconds.mp4'));
  await getButton(phone, 'Remove video').waitFor();
  await getButton(phone, 'Post').click();
  await expect(phone.getByText('A video can be up to 3 minutes long.')).toBeVisible();

  await phone.restartApp('/drafts');
  await expect(phone.getByText('A video can be up to 3 minutes long.')).toBeVisible();
  await getButton(phone, 'Continue').click();
  await expect(phone.getByLabel('Your post')).toHaveValue('The ferry at dusk');
  await getButton(phone, 'Remove video').click();
  await getButton(phone, 'Add video').click();
  await phone.pickFiles(getMediaFixturePath('with-location.mov'));
  await getButton(phone, 'Remove video').waitFor();
  await getButton(phone, 'Post').click();
  await expect(phone.getByText('No drafts')).toBeVisible();

  await phone.restartApp('/feed');
  await getButton(phone, 'Play video').click();
  await expect.poll(() => phone.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('the number of mounted rows stays bounded while scrolling through pages', async ({
  world,
  openPhone,
}) => {
  const [reader, author] = [await world.member(), await world.member()];
  await createTestFollow(reader, author);
  await insertTestPosts(world, author, 120);
  const phone = await openPhone({ member: reader, path: '/feed' });

  await scrollToPost(phone, 120);

  expect(await phone.getByTestId('list-row').count()).toBeLessThan(20);
});

test('a fling on a slow phone renders every post that passes the viewport', async ({ world, openPhone }) => {
  const [reader, author] = [await world.member(), await world.member()];
  await createTestFollow(reader, author);
  await insertTestPosts(world, author, 20);
  const phone = await openPhone({ member: reader, path: '/feed' });
  await phone.getByRole('article').first().waitFor();
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  const renderedPostCount = await phone.getByTestId('list-scroller').evaluate(async (list) => {
    const renderedPosts = new Set();
    while (list.scrollTop + list.clientHeight < list.scrollHeight - 1) {
      list.scrollTop += 150;
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      for (const marker of list.textContent.match(/Post \d+\./g) ?? []) renderedPosts.add(marker);
    }
    return renderedPosts.size;
  });
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  expect(renderedPostCount).toBe(20);
});
