import { DateTime } from 'luxon';
import { pressButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';
import { cities } from '../support/world.ts';

test('a trip shows its member as visiting and keeps that city’s Discover page offline', async ({
  world,
  openPhone,
}) => {
  const month = DateTime.fromJSDate(world.clock.now(), { locale: 'en' }).plus({ months: 1 });
  await createTestVenue(world, { nameEn: 'Chao Phraya Noodles', cityId: cities.bangkok });
  const phone = await openPhone({ member: await world.member({ displayName: 'Emma' }), path: '/trips' });

  await pressButton(phone, 'Add a trip');
  await phone.getByRole('button', { name: /^City:/ }).click();
  await phone.runSearch('Bangkok');
  await phone
    .getByRole('button', { name: /^Bangkok/ })
    .first()
    .click();
  await phone.getByLabel('First day').fill(month.set({ day: 3 }).toISODate());
  await phone.getByLabel('Last day').fill(month.set({ day: 10 }).toISODate());
  const cityPageLoaded = phone.waitForResponse((response) => response.url().includes(String(cities.bangkok)));
  await pressButton(phone, 'Save');
  await expect(phone.getByText(`In Bangkok, 3–10 ${month.monthLong}`)).toBeVisible();
  await cityPageLoaded;

  const resident = await world.member({ homeCityId: cities.bangkok });
  const residentPhone = await openPhone({ member: resident, language: 'zh', path: '/people' });
  await expect(residentPhone.getByRole('heading', { name: /^Emma/ })).toBeVisible();
  await expect(residentPhone.getByText(`${month.month}月3日–10日到访`)).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await pressButton(phone, 'Places there');
  await expect(phone.getByText('Chao Phraya Noodles')).toBeVisible();
});
