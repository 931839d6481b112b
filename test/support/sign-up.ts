import { pressButton } from './locators.ts';
import { createTestImageFile } from './media.ts';
import { expect } from './phones.ts';

/** From the Welcome screen to the first step of profile setup, on an English phone. */
async function signUp(world, phone, address) {
  await phone.getByLabel('Email address').fill(address);
  await pressButton(phone, 'Send code');
  await expect(phone.getByText(`Sent to ${address}`)).toBeVisible();
  await phone.getByLabel('6-digit code').fill(world.lastCode(address));
}

export async function fillFirstStep(phone, { displayName = 'Emma', birthYear = '1995' } = {}) {
  await pressButton(phone, 'Add photo');
  await phone.pickFiles([await createTestImageFile()]);
  await expect(phone.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await phone.getByLabel('Display name').fill(displayName);
  await phone.getByLabel('Birth year').fill(birthYear);
}

/** From a filled first step to the last step. The home city is the detected one. */
export async function advanceToLastStep(phone) {
  await pressButton(phone, 'Next');
  await pressButton(phone, 'Nationality: Choose');
  await phone.getByRole('searchbox').fill('UK');
  await phone.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(phone.getByRole('button', { name: /^Home city: (?!Choose)/ })).toBeVisible();
  await pressButton(phone, 'Next');

  for (const name of ['Hiking', 'Film', 'Travel']) await phone.getByRole('checkbox', { name }).click();
  await pressButton(phone, 'Next');
}

/** From the Welcome screen to Discover, on an English phone. */
export async function signUpAndCompleteProfile(
  world,
  phone,
  { address = 'emma@test.example', ...fields } = {},
) {
  await signUp(world, phone, address);
  await fillFirstStep(phone, fields);
  await advanceToLastStep(phone);
  await pressButton(phone, 'Finish');
  await expect(phone.getByRole('tab', { name: 'Discover' })).toBeVisible();
}
