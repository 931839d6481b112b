import { tickets } from '@expat/contract/tickets';
import {
  buyTestTicket,
  createTestEvent,
  createTestTicket,
  getTestEvent,
  joinTestEvent,
} from '../support/events.ts';
import { getButton } from '../support/locators.ts';
import { createTestMembers } from '../support/members.ts';
import { answerCashier } from '../support/payments.ts';
import { expect, test } from '../support/phones.ts';

const getText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance 5: when the last seat is taken, Join is disabled and reads Full', async ({
  world,
  openPhone,
}) => {
  const event = await createTestEvent(world, { capacity: 10 });
  const [member, lastGuest, ...guests] = await createTestMembers(world, 11);
  for (const guest of guests) await createTestTicket(world, event, guest);
  const phone = await openPhone({ member, path: `/events/${event.id}` });
  await expect(getText(phone, '9 of 10 seats taken')).toBeVisible();

  await joinTestEvent(lastGuest, event);

  await expect(getButton(phone, 'Full')).toBeDisabled();
  await expect(getText(phone, '10 of 10 seats taken')).toBeVisible();
  await expect(getButton(phone, 'Join')).toHaveCount(0);
});

test('acceptance 6: paying ¥1 gives a paid ticket whose QR code checks in at the door', async ({
  world,
  openPhone,
}) => {
  const event = await createTestEvent(world, { kind: 'treat', priceFen: 100 });
  const member = await world.member({ displayName: 'Emma' });
  const phone = await openPhone({ member });

  await phone.getByRole('tab', { name: 'Events' }).click();
  await phone.getByRole('button', { name: /Dumpling night/ }).click();
  await getButton(phone, 'Join').click();
  await answerCashier(phone, 'pay');

  await expect(getText(phone, 'Paid')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeInViewport({ ratio: 1 });
  expect(await getTestEvent(member, event)).toMatchObject({ seatsTaken: 1, myTicket: { state: 'paid' } });

  const screenshot = { name: 'ticket.png', mimeType: 'image/png', buffer: await phone.screenshot() };
  const door = await openPhone({ member: await world.editor(), path: `/events/${event.id}` });
  await getButton(door, 'Check guests in').click();
  await expect(door.getByText(/^Check the date/)).toBeVisible();
  await door.getByLabel(/^Camera stand-in/).setInputFiles(screenshot);

  await expect(door.getByTestId('check-in-result')).toHaveText(/^ValidEmma/);
  await expect(getText(door, '1 of 1 checked in')).toBeVisible();
  await expect(getText(phone, 'Checked in')).toBeVisible();
});

test('acceptance 7: an abandoned payment releases the ticket and its seat after 10 minutes', async ({
  world,
  openPhone,
}) => {
  const event = await createTestEvent(world, { priceFen: 100, capacity: 1 });
  const member = await world.member();
  const phone = await openPhone({ member, path: `/events/${event.id}` });
  await getButton(phone, 'Join').click();
  await answerCashier(phone, 'walkAway');
  await expect(getButton(phone, 'Resume payment')).toBeEnabled();
  await expect(phone.getByRole('timer')).toHaveText(/Your seat is held for another \d+:\d\d/);
  await expect(getText(phone, '1 of 1 seats taken')).toBeVisible();
  const { myTicket } = await getTestEvent(member, event);

  world.clock.advance({ minutes: 10 });
  await world.runJobs();

  await expect(getButton(phone, 'Join')).toBeEnabled();
  await expect(getText(phone, '0 of 1 seats taken')).toBeVisible();
  expect(await member.call(tickets.getTicket, { ticketId: myTicket.id })).toMatchObject({
    state: 'released',
  });
});

test('a refused payment shows a toast, and a later attempt can be resumed and paid', async ({
  world,
  openPhone,
}) => {
  const event = await createTestEvent(world, { priceFen: 100 });
  const phone = await openPhone({ member: await world.member(), path: `/events/${event.id}` });

  await getButton(phone, 'Join').click();
  await answerCashier(phone, 'refuse');
  await expect.poll(() => phone.toastTexts).toContain('Payment failed. You weren’t charged.');

  await getButton(phone, 'Join').click();
  await answerCashier(phone, 'walkAway');
  await getButton(phone, 'Resume payment').click();
  await answerCashier(phone, 'pay');

  await expect(getText(phone, 'Paid')).toBeVisible();
  const rows = await world.sql`select state from tickets order by created_at`;
  expect(rows.map(({ state }) => state)).toEqual(['failed', 'paid']);
});

test('a payment made as the connection drops opens its ticket on reconnection', async ({
  world,
  openPhone,
}) => {
  const event = await createTestEvent(world, { priceFen: 100 });
  const phone = await openPhone({ member: await world.member(), path: `/events/${event.id}` });
  await getButton(phone, 'Join').click();
  await expect(getButton(phone, 'Pay')).toBeEnabled();

  await phone.setOffline(true);
  await answerCashier(phone, 'pay');
  await expect(phone.getByText(/no need to pay again/)).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('offline, payment is disabled and a ticket never opened before shows its QR code', async ({
  world,
  openPhone,
}) => {
  const member = await world.member();
  await joinTestEvent(member, await createTestEvent(world));
  await createTestEvent(world, { titleEn: 'Jazz night', priceFen: 8800 });
  const phone = await openPhone({ member });
  await phone.getByRole('tab', { name: 'Events' }).click();
  await expect(getText(phone, 'Going')).toBeVisible();
  await phone.getByRole('button', { name: /Jazz night/ }).click();
  await expect(getButton(phone, 'Join')).toBeEnabled();

  await phone.setOffline(true);
  await expect(getButton(phone, 'Join')).toBeDisabled();

  await phone.restartApp('/tickets');
  await phone.getByRole('button', { name: /Dumpling night/ }).click();
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
});

test('a refund offers the seat to a waitlisted member, who pays for it', async ({ world, openPhone }) => {
  world.clock.set('2031-03-03T12:00:00+08:00');
  const event = await createTestEvent(world, {
    priceFen: 6800,
    capacity: 1,
    startsAt: '2031-03-07T19:30:00+08:00',
  });
  const [holder, waitingMember] = await createTestMembers(world, 2);
  const ticket = await buyTestTicket(world, holder, event);
  const holderPhone = await openPhone({ member: holder, path: `/tickets/${ticket.id}` });
  const waitingPhone = await openPhone({
    member: waitingMember,
    language: 'zh',
    path: `/events/${event.id}`,
  });

  await getButton(waitingPhone, '加入候补').click();
  await expect(waitingPhone.getByText('你排在候补第 1 位')).toBeVisible();
  await expect(getButton(waitingPhone, '已满')).toBeDisabled();

  await expect(getText(holderPhone, 'Refundable until Thu 6 Mar, 7:30 pm')).toBeVisible();
  await getButton(holderPhone, 'Refund ¥68').click();
  await getButton(holderPhone.getByRole('dialog'), 'Refund ¥68').click();
  await expect(getText(holderPhone, 'Refunded')).toBeVisible();

  await expect(waitingPhone.getByRole('timer')).toContainText('有名额了');
  await getButton(waitingPhone, '支付 ¥68 参加').click();
  await answerCashier(waitingPhone, 'pay');
  await expect(waitingPhone.getByRole('img', { name: '门票二维码' })).toBeVisible();
});

test.describe('without a payment provider', () => {
  test.use({ worldOptions: { ports: { payments: undefined } } });

  test('a paid event cannot be joined, but a free one can', async ({ world, openPhone }) => {
    const paidEvent = await createTestEvent(world, { priceFen: 100 });
    const freeEvent = await createTestEvent(world);
    const phone = await openPhone({ member: await world.member(), path: `/events/${paidEvent.id}` });
    await expect(getButton(phone, 'Join')).toBeDisabled();

    await phone.restartApp(`/events/${freeEvent.id}`);
    await getButton(phone, 'Join').click();

    await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  });
});
