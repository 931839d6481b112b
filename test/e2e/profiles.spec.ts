import { profiles } from '@expat/contract/profiles';
import { pressButton } from '../support/locators.ts';
import { uploadTestPhoto } from '../support/media.ts';
import { expect, test } from '../support/phones.ts';
import { advanceToLastStep, fillFirstStep } from '../support/sign-up.ts';

test('setup refuses a minor and asks an 18-year-old about their birthday', async ({ world, openPhone }) => {
  const year = world.clock.now().getUTCFullYear();
  const phone = await openPhone({ member: await world.member({ displayName: null }) });
  const ageError = phone.getByText('You must be 18 or older to join.');

  await fillFirstStep(phone, { birthYear: String(year - 17) });
  await pressButton(phone, 'Next');
  await expect(ageError).toBeVisible();

  await phone.getByLabel('Birth year').fill(String(year - 18));
  await expect(phone.getByText('Have you had your 18th birthday?')).toBeVisible();
  await expect(ageError).toBeHidden();
  await phone.getByRole('radio', { name: 'Not yet' }).click();
  await pressButton(phone, 'Next');
  await expect(ageError).toBeVisible();

  await phone.getByRole('radio', { name: 'Yes' }).click();
  await pressButton(phone, 'Next');
  await expect(phone.getByText('Step 2 of 4')).toBeVisible();
});

test('setup loses nothing to a restart or a dropped connection', async ({ world, openPhone }) => {
  const member = await world.member({ displayName: null });
  const phone = await openPhone({ member });
  await fillFirstStep(phone, { displayName: 'Zoë', birthYear: '１９９５' });
  await advanceToLastStep(phone);

  await phone.restartApp();
  await expect(phone.getByLabel('Display name')).toHaveValue('Zoë');
  for (const stepNumber of [2, 3, 4]) {
    await pressButton(phone, 'Next');
    await expect(phone.getByText(`Step ${stepNumber} of 4`)).toBeVisible();
  }
  await phone.setOffline(true);
  await pressButton(phone, 'Finish');
  await expect(phone.getByText('Your profile is saved on this phone')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect(await member.call(profiles.getOwnProfile, {})).toMatchObject({
    displayName: 'Zoë',
    birthYear: 1995,
    photos: [{ id: expect.any(String) }],
    interests: ['hiking', 'film', 'travel'],
  });
});

test('acceptance 10: HK and TW show on the profile with region labels', async ({ world, openPhone }) => {
  const member = await world.member();
  const photo = await uploadTestPhoto(member);
  await member.call(profiles.saveProfile, { ...member, photoIds: [photo.id], countriesVisited: ['JP'] });
  const phone = await openPhone({ member, path: '/me' });

  await pressButton(phone, 'Edit profile');
  await phone.getByRole('button', { name: 'Countries and regions visited' }).click();
  await phone.getByRole('searchbox').fill('HK');
  await phone.getByRole('checkbox', { name: 'Hong Kong' }).click();
  await phone.getByRole('searchbox').fill('台湾');
  await phone.getByRole('checkbox', { name: 'Taiwan' }).click();
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Me');
  await phone.getByRole('button', { name: 'View my profile' }).click();

  const stamps = phone.getByRole('list', { name: 'Countries and regions' }).getByRole('listitem');
  await expect(stamps).toHaveText([/^Japan日本$/, /^Hong Kong.*Region$/, /^Taiwan.*Region$/]);
});
