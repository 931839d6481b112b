import { createTestEvent, createTestTicket } from '../support/events.ts';
import { pressButton } from '../support/locators.ts';
import { createTestImageFile } from '../support/media.ts';
import { expect, test } from '../support/phones.ts';
import { createTestReview } from '../support/reviews.ts';
import { signUpAndCompleteProfile } from '../support/sign-up.ts';
import { createTestVenue } from '../support/venues.ts';

const englishBody = 'Quiet upstairs, and the flat white is excellent.';
const chineseBody = '二楼很安静，适合聊天，桂花拿铁也不会太甜，推荐工作日来。';

async function fillReview(phone, rating, body) {
  await phone.getByRole('radio', { name: `${rating} stars` }).click();
  await phone.getByRole('textbox', { name: 'Your review' }).fill(body);
}

test('acceptance 1: after sign-up, Discover shows the detected city and the empty-city prompt', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone();
  await signUpAndCompleteProfile(world, phone);

  await expect(phone.getByRole('button', { name: 'Shanghai 上海. Change city' })).toBeVisible();
  await expect(phone.getByText('No venues yet in this city')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Add the first review' })).toBeVisible();
});

test('acceptance 4: adding a 5 to ratings of 4 and 2 shows an average of 3.7 and a count of 3', async ({
  world,
  openPhone,
}) => {
  const venue = await createTestVenue(world);
  for (const rating of [4, 2]) await createTestReview(await world.member(), venue, { rating });
  const phone = await openPhone({ member: await world.member() });

  await phone.getByRole('button', { name: /^Plane Tree Coffee/ }).click();
  await pressButton(phone, 'Review');
  await fillReview(phone, 5, 'Too short');
  await pressButton(phone, 'Post review');
  await expect(phone.getByText('Write at least 20 characters.')).toBeVisible();
  await fillReview(phone, 5, englishBody);
  await pressButton(phone, 'Post review');

  const summary = phone.getByTestId('rating-summary');
  await expect(summary.getByText('3.7', { exact: true })).toBeVisible();
  await expect(summary.getByText('3 reviews')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: /^Plane Tree Coffee/ })).toContainText('3.7(3)');
});

test('acceptance 12: switching to Chinese shows the Chinese interface, names and reviews', async ({
  world,
  openPhone,
}) => {
  const venue = await createTestVenue(world);
  await createTestReview(await world.member(), venue, { body: englishBody });
  await createTestReview(await world.member({ isExpert: true }), venue, { body: chineseBody, lang: 'zh' });
  const phone = await openPhone({ member: await world.member(), path: '/me' });

  await phone.getByRole('radio', { name: '中文' }).click();
  await pressButton(phone, '返回');
  await expect(phone.getByRole('tab', { name: '发现' })).toBeVisible();
  await phone.getByRole('button', { name: /^梧桐咖啡/ }).click();

  const reviews = phone.getByTestId('review');
  await expect(phone.getByRole('heading', { name: '梧桐咖啡' })).toBeVisible();
  await expect(phone.getByRole('radio', { name: '中文 1' })).toBeChecked();
  await expect(reviews).toHaveText([new RegExp(`达人.*${chineseBody}`)]);
  await phone.getByRole('radio', { name: 'English 1' }).click();
  await expect(reviews).toHaveText([new RegExp(englishBody)]);
  await phone.getByRole('radio', { name: '全部' }).click();
  await expect(reviews).toHaveCount(2);
});

test('a review edit made offline is sent on reconnecting, and the review can then be deleted', async ({
  world,
  openPhone,
}) => {
  const [venue, member] = await Promise.all([createTestVenue(world), world.member()]);
  await createTestReview(member, venue, { body: englishBody });
  const phone = await openPhone({ member, path: `/venues/${venue.id}` });
  await pressButton(phone, 'Edit review');
  await expect(phone.getByRole('textbox', { name: 'Your review' })).toHaveValue(englishBody);

  await phone.setOffline(true);
  await pressButton(phone, 'Add photo');
  await phone.pickFiles([await createTestImageFile()]);
  await expect(phone.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await phone.getByRole('checkbox', { name: 'Foreign cards' }).click();
  await phone.getByLabel('Spend per person').fill('８５');
  await pressButton(phone, 'Save');
  await expect(phone.getByRole('heading', { name: 'Plane Tree Coffee' })).toBeVisible();
  await expect(phone.getByText('1 draft is waiting to be sent.')).toBeVisible();

  await phone.setOffline(false);
  const review = phone.getByTestId('review');
  await expect(review).toContainText(/Edited.*¥85 per person.*Foreign cards/);
  await expect(phone.getByRole('button', { name: 'Gallery photo 1 of 1' })).toBeVisible();

  await pressButton(review, 'More');
  await pressButton(phone.getByRole('dialog', { name: 'Review options' }), 'Delete');
  await pressButton(phone.getByRole('dialog', { name: 'Delete this review?' }), 'Delete');
  await expect(phone.getByText('Nobody has reviewed it yet')).toBeVisible();
});

test('a guest of a ¥1 treat sees the mark before posting', async ({ world, openPhone }) => {
  const [venue, member] = await Promise.all([createTestVenue(world), world.member()]);
  const event = await createTestEvent(world, { venueId: venue.id, kind: 'treat', priceFen: 100 });
  await createTestTicket(world, event, member, { state: 'checkedIn' });

  const phone = await openPhone({ member, path: `/venues/${venue.id}/review` });
  await expect(phone.getByText('Attended a ¥1 treat here')).toBeVisible();
});

test('a link to a merged venue opens its replacement', async ({ world, openPhone }) => {
  const target = await createTestVenue(world);
  const merged = await createTestVenue(world, {
    nameEn: 'Duplicate',
    status: 'merged',
    mergedInto: target.id,
  });
  const phone = await openPhone({ member: await world.member(), path: `/venues/${merged.id}` });

  await expect(phone.getByRole('heading', { name: 'Plane Tree Coffee' })).toBeVisible();
  await expect(phone).toHaveURL(`/venues/${target.id}`);
});
