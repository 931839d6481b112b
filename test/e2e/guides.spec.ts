import { pressButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';

test('an editor publishes a guide, and a Chinese reader opens it from Discover', async ({
  world,
  openPhone,
}) => {
  await createTestVenue(world);
  await createTestVenue(world, { nameEn: 'Half Day Teahouse', nameZh: '半日闲茶馆', lng: 121.48 });
  const editorPhone = await openPhone({ member: await world.editor(), path: '/my-guides' });

  await pressButton(editorPhone, 'New list or guide');
  await editorPhone.getByRole('radio', { name: 'Guide' }).click();
  await editorPhone.getByLabel('Title in English').fill('A slow Sunday');
  await editorPhone.getByLabel('Title in Chinese').fill('慢悠悠的周日');
  await editorPhone.getByLabel('Text in English').fill('# Morning\nTea first, then coffee.');
  await pressButton(editorPhone, 'Publish');
  await expect(editorPhone.getByText('This is required.')).toBeVisible();
  await editorPhone.getByLabel('Text in Chinese').fill('# 上午\n先喝茶，再喝咖啡。');

  for (const name of [/^Plane Tree Coffee/, /^Half Day Teahouse/]) {
    await pressButton(editorPhone, 'Add a place');
    await editorPhone.getByRole('dialog').getByRole('button', { name }).click();
  }
  await editorPhone.getByLabel('Note in Chinese').nth(1).fill('要三楼的位子。');
  await pressButton(editorPhone, 'Move Half Day Teahouse up');
  await pressButton(editorPhone, 'Publish');
  await expect(editorPhone.getByRole('heading', { name: 'A slow Sunday' })).toBeVisible();

  const readerPhone = await openPhone({ member: await world.member(), language: 'zh' });
  await readerPhone.getByRole('button', { name: /^慢悠悠的周日/ }).click();
  await expect(readerPhone.getByRole('heading', { name: '上午' })).toBeVisible();
  await expect(readerPhone.getByTestId('guide-entry')).toHaveText([/半日闲茶馆.*要三楼的位子。/, /梧桐咖啡/]);
  await expect(readerPhone.getByRole('img', { name: '1. 半日闲茶馆' })).toBeVisible();
});
