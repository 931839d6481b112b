import { feed } from '@expat/contract/feed';
import { venues } from '@expat/contract/venues';
import { createTestChat, sendTestMessage } from '../support/chat.ts';
import { createTestPost, getTotalPoints } from '../support/feed.ts';
import { getButton } from '../support/locators.ts';
import { createTestImageFile } from '../support/media.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';

const getOfflineBanner = (phone) => phone.getByRole('status').filter({ hasText: /^Offline$/ });
const listPosts = async (member) => (await member.call(feed.listByMember, { memberId: member.id })).items;

async function openComposer(phone) {
  await getButton(phone, 'Compose').click();
  await getButton(phone, 'Write a post').click();
  await expect(getButton(phone, 'City: Shanghai')).toBeVisible();
}

/** Opens the feed online, as far as the detection of the city, which the composer needs. */
async function openFeed(openPhone, member) {
  const phone = await openPhone({ member, path: '/feed' });
  await openComposer(phone);
  await getButton(phone, 'Back').click();
  return phone;
}

test('acceptance 11: a post composed offline is saved as a draft and sent when back online', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  const phone = await openFeed(openPhone, member);
  await phone.setOffline(true);
  await expect(getOfflineBanner(phone)).toBeVisible();

  await openComposer(phone);
  await phone.getByLabel('Your post').fill('Written on the metro');
  await getButton(phone, 'Post').click();
  await expect(phone.getByText('1 draft is waiting to be sent.')).toBeVisible();
  expect(await listPosts(member)).toEqual([]);

  await phone.setOffline(false);

  await expect(phone.getByRole('article')).toContainText('Written on the metro');
  await expect(phone.getByText('1 draft is waiting to be sent.')).toBeHidden();
  await expect.poll(() => phone.toastTexts).toContain('Your post was sent');
  expect(await listPosts(member)).toHaveLength(1);
});

test('acceptance 11: photos survive a restart while offline, and an unsubmitted draft is never sent', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  const phone = await openFeed(openPhone, member);
  await phone.setOffline(true);
  await openComposer(phone);
  await phone.getByLabel('Your post').fill('两张照片');
  await getButton(phone, 'Add photos').click();
  await phone.pickFiles([await createTestImageFile({ width: 60 }), await createTestImageFile({ width: 70 })]);
  await getButton(phone, 'Photo 2 of 2').waitFor();
  await getButton(phone, 'Post').click();
  await openComposer(phone);
  await phone.getByLabel('Your post').fill('Half a thought');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'View').click();
  await expect(phone.getByText('Half a thought')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getByText('两张照片')).toBeVisible();
  await expect(phone.getByText('It will be sent when you’re back online.')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getByText('两张照片')).toBeHidden();
  await expect(phone.getByText('Half a thought')).toBeVisible();
  expect(await listPosts(member)).toMatchObject([
    { text: '两张照片', photos: [{ width: 60 }, { width: 70 }] },
  ]);
});

test('a response lost after the commit results in one post and 2 points', async ({ world, openPhone }) => {
  const member = await world.member();
  const phone = await openPhone({ member, path: '/feed' });
  let requestCount = 0;
  await phone.route('**/api/posts', async (route) => {
    const response = await route.fetch();
    await (++requestCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await openComposer(phone);
  await phone.getByLabel('Your post').fill('Only once');
  await getButton(phone, 'Post').click();

  await expect(phone.getByRole('article')).toContainText('Only once');
  await expect(phone.getByText('1 draft is waiting to be sent.')).toBeHidden();
  expect(requestCount).toBe(2);
  expect(await listPosts(member)).toHaveLength(1);
  expect(await getTotalPoints(world, member)).toBe(2);
});

test('a network that hangs counts as offline, and the post waits', async ({ world, openPhone }) => {
  const phone = await openPhone({ member: await world.member(), path: '/feed' });
  await openComposer(phone);
  await phone.getByLabel('Your post').fill('From the lift');
  await phone.route('**/api/**', () => {});

  await getButton(phone, 'Post').click();

  await expect(phone.getByText('1 draft is waiting to be sent.')).toBeVisible();
  await expect(getOfflineBanner(phone)).toBeVisible();
});

test('after a cold start with no network, Discover, the feed, saved places and a chat open from the cache', async ({
  world,
  openPhone,
}) => {
  const { emma, haoran, match } = await createTestChat(world);
  const venue = await createTestVenue(world, { nameEn: 'Plane Tree Coffee' });
  await emma.call(venues.saveVenue, { venueId: venue.id });
  await createTestPost(emma, { text: 'Cached post' });
  await sendTestMessage(haoran, match, 'Cached message');
  const phone = await openPhone({ member: emma });
  const expectText = (text) => expect(phone.getByText(text).filter({ visible: true }).first()).toBeVisible();

  async function visitTabs() {
    await expectText('Plane Tree Coffee');
    await phone.getByRole('tab', { name: 'Feed' }).click();
    await expectText('Cached post');
    await phone.getByRole('tab', { name: 'Chats' }).click();
    await phone.getByText('Cached message').click();
    await getButton(phone, 'Back').waitFor();
    await expectText('Cached message');
  }

  await visitTabs();
  await phone.setOffline(true);
  await phone.restartApp('/');

  await expect(getOfflineBanner(phone)).toBeVisible();
  await visitTabs();
  await expectText('Chat is unavailable until you’re back online.');
  await phone.restartApp('/saved');
  await expect(getOfflineBanner(phone)).toBeVisible();
  await expectText('Plane Tree Coffee');
});

test('Try again recovers from a stored response that crashes its screen', async ({ world, openPhone }) => {
  // The preview reports a crash through console.error, which would fail the test.
  const initScript = 'console.error = () => {}';
  const phone = await openPhone({ member: await world.member(), path: '/feed', initScript });
  await phone.route(
    '**/api/leaderboard',
    async (route) => route.fulfill({ response: await route.fetch(), json: {} }),
    { times: 1 },
  );

  await phone.getByRole('button', { name: 'Leaderboard' }).click();
  await phone.getByRole('button', { name: 'Try again / 重试' }).click();

  await expect(phone.getByRole('button', { name: 'How to earn points' })).toBeVisible();
});
