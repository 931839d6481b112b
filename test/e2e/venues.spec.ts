import { getButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { createTestReview } from '../support/reviews.ts';
import { addTestVenue, createTestVenue } from '../support/venues.ts';
import { cities } from '../support/world.ts';

async function setDevicePosition(phone, latitude, longitude) {
  await phone.context().grantPermissions(['geolocation']);
  await phone.context().setGeolocation({ latitude, longitude });
}

test('a search by pinyin initials leads to a Chinese-only venue and on to its partner', async ({
  world,
  openPhone,
}) => {
  await createTestVenue(world);
  await createTestVenue(world, {
    nameEn: null,
    nameZh: '老周面馆',
    reservationUrl: 'https://example.com/table',
  });
  const phone = await openPhone({ member: await world.member() });

  await getButton(phone, /^Search places/).click();
  await phone.runSearch('lzmg');
  await expect(getButton(phone, /^Plane Tree Coffee/)).toBeHidden();
  await getButton(phone, /^老周面馆 Lǎo Zhōu Miàn Guǎn/).click();
  await phone.getByText('Reserve a table').click();

  await expect.poll(() => phone.openedLinks).toEqual(['https://example.com/table']);
});

test('results can be sorted by distance, filtered and saved', async ({ world, openPhone }) => {
  await createTestVenue(world, {
    nameEn: 'Far Favourite',
    lat: 31.25,
    priceLevel: 3,
    ratingSum: 5,
    reviewCount: 1,
  });
  await createTestVenue(world, { nameEn: 'Next Door', lat: 31.201, priceLevel: 1 });
  const phone = await openPhone({ member: await world.member(), path: '/search' });
  await setDevicePosition(phone, 31.2, 121.4412);
  const rows = getButton(phone, /^(Far Favourite|Next Door)/);
  await expect(rows).toHaveText([/Far Favourite/, /Next Door/]);

  await getButton(phone, 'Best match').click();
  await getButton(phone, 'Nearest').click();
  await expect(rows).toHaveText([/Next Door.*110 m/, /Far Favourite.*5\.6 km/]);

  await getButton(phone, 'Filters').click();
  await phone.getByRole('checkbox', { name: '¥¥¥', exact: true }).click();
  await getButton(phone, 'Show places').click();
  await expect(rows).toHaveText([/Far Favourite/]);

  const saveResponse = phone.waitForResponse(/saved-venues\/./);
  await getButton(phone, 'Save Far Favourite').click();
  await saveResponse;
  await phone.restartApp('/saved');
  await getButton(phone, 'Remove Far Favourite from saved places').click();
  await expect(phone.getByText('Nothing saved yet')).toBeVisible();
});

test('adding a place shows likely duplicates first, and marks it Community added', async ({
  world,
  openPhone,
}) => {
  await createTestVenue(world);
  const phone = await openPhone({
    member: await world.member(),
    path: '/search?query=Plane%20Tree%20Bakery',
  });
  await setDevicePosition(phone, 31.2132, 121.4412);

  await getButton(phone, 'Add a missing place').click();
  await phone.getByLabel('In another language').fill('梧桐面包');
  await getButton(phone, 'Use my location').click();
  await expect(phone.getByText('Position set')).toBeVisible();
  await getButton(phone, 'Next').click();
  await expect(getButton(phone, /^Plane Tree Coffee/)).toBeVisible();
  await getButton(phone, 'No, it’s a new place').click();
  await phone.getByRole('radio', { name: 'Bakery and dessert' }).click();
  await getButton(phone, 'Add place').click();

  await expect(phone.getByRole('heading', { name: 'Plane Tree Bakery' }).first()).toBeVisible();
  await expect(phone.getByText('Community added', { exact: true })).toBeVisible();
});

test('the empty-city prompt leads through adding a place to its review editor', async ({
  world,
  openPhone,
}) => {
  const phone = await openPhone({ member: await world.member() });
  await setDevicePosition(phone, 31.22, 121.45);

  await getButton(phone, 'Add the first review').click();
  await phone.getByLabel('Name', { exact: true }).fill('First Café');
  await getButton(phone, 'Use my location').click();
  await expect(phone.getByText('Position set')).toBeVisible();
  await getButton(phone, 'Next').click();
  await phone.getByRole('radio', { name: 'Café' }).click();
  await getButton(phone, 'Add and write a review').click();

  await expect(getButton(phone, 'Post review')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(phone.getByRole('heading', { name: 'First Café' }).first()).toBeVisible();
});

test('an editor merges a queued duplicate and adds a partner link to the venue that stays', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  await createTestVenue(world);
  await createTestReview(member, await addTestVenue(member, { name: 'Plane Tree' }), {
    body: 'Written on the duplicate listing.',
  });
  const phone = await openPhone({ member: await world.editor(), path: '/moderation/venues' });

  await getButton(phone, 'Edit').click();
  await getButton(phone, 'More').click();
  await getButton(phone, 'Merge into another place').click();
  await expect(phone.getByText('Suggested')).toBeVisible();
  await getButton(phone, /^Plane Tree Coffee/).click();
  await getButton(phone, 'Merge').click();
  await expect(phone.getByText('Nothing to verify')).toBeVisible();

  await getButton(phone, 'Find a place to edit').click();
  await getButton(phone, /^Plane Tree Coffee.*Rated 4\.0 from 1 review/).click();
  await getButton(phone, 'Add a partner link').click();
  await phone.getByLabel('Web address').fill('http://example.com/table');
  await getButton(phone, 'Done').click();
  await expect(phone.getByText('starting with https://')).toBeVisible();
  await phone.getByLabel('Web address').fill('https://example.com/table');
  await getButton(phone, 'Done').click();
  await expect(getButton(phone, 'Reserve a table example.com')).toBeVisible();
  await getButton(phone, 'Save').click();
  await expect(phone.getByText('Nothing to verify')).toBeVisible();
});

test('a chosen city survives a restart, and denied location falls back to the IP city', async ({
  world,
  openPhone,
}) => {
  await createTestVenue(world, { cityId: cities.chengdu });
  const phone = await openPhone({ member: await world.member(), permissions: { location: 'denied' } });

  await getButton(phone, 'Shanghai 上海. Change city').click();
  await phone.runSearch('成都');
  await expect(getButton(phone, 'Use my location')).toBeHidden();
  await getButton(phone, /^Chengdu/).click();
  await expect(getButton(phone, /^Plane Tree Coffee/)).toBeVisible();
  await phone.restartApp();

  await getButton(phone, 'Chengdu 成都. Change city').click();
  await getButton(phone, 'Use my location').click();
  await expect(getButton(phone, 'Shanghai 上海. Change city')).toBeVisible();
});

test('an unknown IP address leads to the picker, where granted location finds the city', async ({
  world,
  openPhone,
}) => {
  await world.server.http.inject({ method: 'POST', url: '/dev/city', body: { city: 'Unknown' } });
  const phone = await openPhone({ member: await world.member() });
  await setDevicePosition(phone, 13.74, 100.53);

  await getButton(phone, 'Use my location').click();

  await expect(getButton(phone, 'Bangkok 曼谷. Change city')).toBeVisible();
});
