import { addHours, createTestEvent, createTestTicket } from '../support/events.ts';
import { pressButton } from '../support/locators.ts';
import { expect, test } from '../support/phones.ts';
import { cities } from '../support/world.ts';

test('two checked-in guests opt in to Met tonight and match there', async ({ world, openPhone }) => {
  const event = await createTestEvent(world, { startsAt: addHours(world.clock.now(), -5) });
  const emma = await world.member({ displayName: 'Emma', homeCityId: cities.london });
  const haoran = await world.member({ displayName: '浩然' });
  for (const guest of [emma, haoran]) await createTestTicket(world, event, guest, { state: 'checkedIn' });
  const emmaPhone = await openPhone({ member: emma, path: '/people' });
  const haoranPhone = await openPhone({ member: haoran, language: 'zh', path: `/events/${event.id}/met` });

  await pressButton(emmaPhone, 'Met tonight: Dumpling night');
  await pressButton(emmaPhone, 'Count me in');
  await expect(emmaPhone.getByText('No more guests for now')).toBeVisible();

  await pressButton(haoranPhone, '我要加入');
  await pressButton(haoranPhone, '喜欢');
  await expect(haoranPhone.getByText('暂时没有更多人了')).toBeVisible();
  await pressButton(emmaPhone, 'Refresh');
  await pressButton(emmaPhone, 'Like');

  await expect(emmaPhone.getByText('You and 浩然 would both like to meet.')).toBeVisible();
});
