import { events } from '@expat/contract/events';
import { createTestEvent, createTestTicket } from '../support/events.ts';
import { getButton } from '../support/locators.ts';
import { createTestImageFile } from '../support/media.ts';
import { expect, test } from '../support/phones.ts';
import { createTestVenue } from '../support/venues.ts';
import { cities } from '../support/world.ts';

test('an editor creates an event, edits it and cancels it', async ({ world, openPhone }) => {
  world.clock.set('2031-03-03T12:00:00+08:00');
  await createTestVenue(world);
  const editor = await world.editor();
  const phone = await openPhone({ member: editor, path: '/manage-events', timezoneId: 'Europe/London' });

  await getButton(phone, 'New event').click();
  await phone.getByLabel('Title in English').fill('Tea tasting');
  await phone.getByLabel('Title in Chinese').fill('品茶会');
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Keep editing').click();
  await phone.getByRole('button', { name: /^Place:/ }).click();
  await phone.runSearch('Plane');
  await phone
    .getByRole('dialog')
    .getByRole('button', { name: /Plane Tree Coffee/ })
    .click();
  await phone.getByLabel('Starts: Date').fill('2031-03-07');
  await phone.getByLabel('Starts: Time').fill('19:30');
  await phone.getByLabel('Price (¥)').fill('19.90');
  await phone.getByLabel('Description in English').fill('Five teas.');
  await phone.getByLabel('Description in Chinese').fill('五种茶。');
  await phone.getByRole('button', { name: /Add (a )?photo/ }).click();
  await phone.pickFiles(await createTestImageFile());
  await phone.getByRole('button', { name: /^Remove photo/ }).waitFor();
  await getButton(phone, 'Publish event').click();
  await phone.getByRole('heading', { name: 'Tea tasting' }).waitFor();

  await expect(phone.getByText('Fri 7 Mar, 7:30 pm (GMT+8)').filter({ visible: true })).toBeVisible();
  const { items } = await editor.call(events.listUpcoming, { cityId: cities.shanghai });
  expect(items).toMatchObject([
    { title: { zh: '品茶会' }, priceFen: 1990, cover: { id: expect.any(String) } },
  ]);

  await getButton(phone, 'Edit event').click();
  await phone.getByLabel('Seats', { exact: true }).fill('12');
  await getButton(phone, 'Save').click();
  await expect(phone.getByRole('progressbar', { name: '0 of 12 seats taken' })).toBeVisible();

  await getButton(phone, 'Edit event').click();
  await getButton(phone, 'Cancel event').click();
  await getButton(phone.getByRole('dialog'), 'Cancel event').click();
  await expect(phone.getByText('This event was cancelled.')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(phone.getByRole('button', { name: /Tea tasting.*Cancelled/ })).toBeVisible();
});

test('without the camera, the door works by typed code, name search and a free ticket', async ({
  world,
  openPhone,
}) => {
  world.clock.freeze('2031-03-07T19:02:00+08:00');
  const event = await createTestEvent(world, { priceFen: 8800, startsAt: '2031-03-07T19:30:00+08:00' });
  await createTestTicket(world, event, await world.member({ displayName: 'Emma' }), { shortCode: 'K01X7Q' });
  await createTestTicket(world, await createTestEvent(world), await world.member(), { shortCode: 'W2W2W2' });
  await world.member({ displayName: 'Kofi' });
  const door = await openPhone({
    member: await world.editor(),
    path: `/events/${event.id}/door`,
    permissions: { camera: 'denied' },
  });
  const search = door.getByRole('searchbox', { name: 'Name or ticket code' });
  const result = door.getByTestId('check-in-result');
  await expect(door.getByText(/Allow the camera in Settings/)).toBeVisible();
  await expect(door.getByText(/Check the date/)).toHaveCount(0);

  for (const [typedCode, expectedResult] of [
    ['ko1 x7q', 'Valid'],
    ['K01X7Q', 'Already used at 7:02 pm'],
    ['w2w2w2', 'Wrong event'],
  ]) {
    await search.fill(typedCode);
    await door.getByRole('button', { name: /^Check code/ }).click();
    await expect(result).toContainText(expectedResult);
  }

  await getButton(door, 'Give a free ticket').click();
  await door.getByRole('searchbox', { name: 'Name, email or phone number' }).fill('kof');
  await door.getByRole('button', { name: 'Kofi' }).click();
  await getButton(door, 'Give ticket').click();
  await expect(door.getByRole('dialog')).toHaveCount(0);
  await expect(door.getByText('1 of 2 checked in')).toBeVisible();

  await expect(search).toHaveValue('Kofi');
  await expect(door.getByText('Emma')).toHaveCount(0);
  await getButton(door, 'Check in').click();
  await expect(door.getByText('2 of 2 checked in')).toBeVisible();
  await getButton(result, 'Undo').click();
  await expect(door.getByText('1 of 2 checked in')).toBeVisible();
});
