import { getButton } from '../support/locators.ts';
import { sendLike } from '../support/matching.ts';
import { expect, test } from '../support/phones.ts';

test('a match sheet waits until the open sheet closes', async ({ world, openPhone }) => {
  const [member, admirer] = [await world.member(), await world.member()];
  await sendLike(admirer, member);
  const phone = await openPhone({ member, path: '/people' });
  const filtersOpened = Promise.withResolvers();
  await phone.route('**/api/**', async (route) => {
    if (route.request().method() !== 'GET') await filtersOpened.promise;
    await route.continue();
  });
  const matchHeading = phone.getByText("It's a match");

  await getButton(phone, 'Like').click();
  await getButton(phone, /^Filters/).click();
  const likeResponse = phone.waitForResponse((response) => response.request().method() !== 'GET');
  filtersOpened.resolve();
  await likeResponse;
  await phone.getByRole('radio', { name: 'Worldwide' }).click();

  await expect(matchHeading).toBeHidden();
  await getButton(phone, 'Close').click();
  await expect(matchHeading).toBeVisible();
});
