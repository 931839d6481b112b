import { venues } from '@expat/contract/venues';
import { createTestGuide } from '../support/guides.ts';
import { pressButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';

/** Opens the map of two neighbouring venues and a distant one. */
async function openGuideMap(world, openPhone, initScript) {
  const guideVenues = await Promise.all([
    createTestVenue(world, { nameEn: 'West Café', lng: 121.44 }),
    createTestVenue(world, { nameEn: 'West Bakery', lng: 121.443 }),
    createTestVenue(world, { nameEn: 'East Bar', lng: 121.55 }),
  ]);
  const member = await world.editor();
  const guide = await createTestGuide(member, guideVenues);
  return openPhone({ member, path: `/guides/${guide.id}/map`, initScript });
}

test('a cluster on the map expands into named markers that lead to their venue', async ({
  world,
  openPhone,
}) => {
  const phone = await openGuideMap(world, openPhone);
  await expect(phone.getByRole('button', { name: '3. East Bar', exact: true })).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Scale: 2 km' })).toBeVisible();

  await pressButton(phone, '2 places here');
  await expect(phone.getByRole('img', { name: /^Scale: \d+ m$/ })).toBeVisible();
  await pressButton(phone, '2. West Bakery');
  await phone
    .getByTestId('map-selection')
    .getByRole('button', { name: /^West Bakery/ })
    .click();
  await expect(phone.getByRole('heading', { name: 'West Bakery' })).toBeVisible();
});

test('the list replaces the map when WebGL is unavailable', async ({ world, openPhone }) => {
  const phone = await openGuideMap(world, openPhone, 'HTMLCanvasElement.prototype.getContext = () => null');

  await expect(phone.getByText('The map couldn’t load')).toBeVisible();
  await expect(phone.getByTestId('guide-entry')).toContainText(['West Café', 'West Bakery', 'East Bar']);
});

test('a saved venue that was never opened has its driver card and directions offline', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  const venue = await createTestVenue(world, {
    addressLocal: '徐汇区武康路212号',
    lat: 31.2304,
    lng: 121.4737,
  });
  await member.call(venues.saveVenue, { venueId: venue.id });
  const phone = await openPhone({ member });
  await expect(phone.getByRole('button', { name: /^Remove Plane Tree Coffee/ })).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.getByText('Offline', { exact: true })).toBeVisible();
  await phone.restartApp();
  await phone.getByRole('button', { name: /^Plane Tree Coffee/ }).click();
  await pressButton(phone, 'Show the driver');
  await expect(phone.getByTestId('driver-card')).toContainText(
    /师傅，请带我去这里.*梧桐咖啡.*徐汇区武康路212号/,
  );

  await pressButton(phone, 'Directions');
  await pressButton(phone, 'Amap');
  await expect.poll(() => phone.openedLinks).toEqual([expect.stringContaining('to=121.478223,31.228458')]);
});
