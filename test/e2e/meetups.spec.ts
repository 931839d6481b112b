import { text as readText } from 'node:stream/consumers';
import { venues } from '@expat/contract/venues';
import { test } from '../support/chat-phones.ts';
import { acceptTestProposal, createTestProposal } from '../support/chat.ts';
import { addHours, createTestEvent, createTestTicket, joinTestEvent } from '../support/events.ts';
import { expect } from '../support/phones.ts';
import { createTestReview } from '../support/reviews.ts';
import { createTestVenue } from '../support/venues.ts';

function createRestaurant(world) {
  return createTestVenue(world, {
    nameEn: 'Pepper House',
    nameZh: '花椒小馆',
    addressEn: '8 Anfu Road',
    addressLocal: '安福路8号',
    category: 'restaurant',
    cuisines: ['sichuan'],
    verifiedAt: world.clock.now(),
  });
}

async function createAcceptedMeetup(world, { emma, haoran, match }, hoursAhead) {
  const at = addHours(world.clock.now(), hoursAhead).toISOString();
  return acceptTestProposal(
    haoran,
    await createTestProposal(world, emma, match, await createRestaurant(world), { at }),
  );
}

test('a suggested place is proposed, accepted, pinned and shared in both languages', async ({
  world,
  pair,
  openChat,
}) => {
  const cafe = await createTestVenue(world);
  for (const member of [pair.emma, pair.haoran]) await member.call(venues.saveVenue, { venueId: cafe.id });
  await createTestReview(await world.member(), await createRestaurant(world));
  await createTestEvent(world);
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openChat(pair.haoran);

  await expect(chinesePhone.getByText('你们都收藏了这里')).toBeVisible();
  await expect(chinesePhone.getByRole('button', { name: /饺子之夜/ })).toBeVisible();
  await expect(englishPhone.getByText('You both like Sichuan food')).toBeVisible();
  await englishPhone.getByRole('button', { name: 'Propose venue' }).click();
  await expect(englishPhone.getByRole('heading', { name: 'Propose venue' })).toBeVisible();
  await englishPhone.getByRole('button', { name: /Pepper House/ }).click();
  await englishPhone.getByLabel('When: Time').fill('18:30');
  await englishPhone.getByRole('button', { name: 'Send proposal' }).click();

  await expect(chinesePhone.getByTestId('proposal-card')).toContainText(
    /18:30.*安福路8号.*已由编辑核实.*1 条其他用户的点评/,
  );
  await chinesePhone.getByRole('button', { name: '接受' }).click();
  await expect(englishPhone.getByRole('button', { name: /^Meet-up · .*6:30 pm Pepper House/ })).toBeVisible();

  const sharedTexts = [];
  await englishPhone.exposeFunction('alert', (text) => sharedTexts.push(text));
  await englishPhone.getByRole('button', { name: 'Tell a friend' }).click();
  await expect
    .poll(() => sharedTexts.join())
    .toMatch(/浩然.*6:30 pm.*Pepper House, 8 Anfu Road.*18:30.*花椒小馆，安福路8号/s);
});

test('a proposal of the proposer’s own bar shows a warning, and an alternative can be proposed', async ({
  world,
  pair,
  openChat,
}) => {
  await createTestReview(await world.member(), await createRestaurant(world));
  const bar = await createTestVenue(world, {
    nameEn: 'Velvet Room',
    category: 'bar',
    source: 'member',
    addedBy: pair.haoran.id,
  });
  await createTestProposal(world, pair.haoran, pair.match, bar);
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openChat(pair.haoran);

  const card = englishPhone.getByTestId('proposal-card');
  await expect(card).toContainText('浩然 added this place to the app.Nobody else has reviewed it.');
  await card.getByRole('button', { name: /Pepper House/ }).click();
  await englishPhone.getByRole('button', { name: 'Send proposal' }).click();

  await expect(chinesePhone.getByTestId('proposal-card')).toContainText([
    /等待回复.*花椒小馆/,
    /已婉拒.*Velvet Room/,
  ]);
});

test('an event invitation shows live on both phones who has a ticket', async ({ world, pair, openChat }) => {
  const event = await createTestEvent(world);
  await createTestTicket(world, event, pair.emma);
  const englishPhone = await openChat(pair.emma);
  const chinesePhone = await openChat(pair.haoran);

  await englishPhone.getByRole('button', { name: 'Invite to event' }).click();
  await expect(englishPhone.getByRole('heading', { name: 'Coming up in Shanghai' })).toBeVisible();
  await englishPhone.getByRole('button', { name: /Dumpling night/ }).click();
  await englishPhone.getByRole('button', { name: 'Send invitation' }).click();
  await expect(englishPhone.getByText('浩然 doesn’t have a ticket')).toBeVisible();
  await expect(chinesePhone.getByText('Emma 已有门票')).toBeVisible();

  await joinTestEvent(pair.haoran, event);
  await expect(englishPhone.getByText('浩然 has a ticket')).toBeVisible();
  await expect(chinesePhone.getByText('你们约好一起去')).toBeVisible();
});

test('after an offline restart, Next up opens the driver card or the QR code in one tap', async ({
  world,
  pair,
  openPhone,
}) => {
  await createAcceptedMeetup(world, pair, 5);
  await createTestTicket(
    world,
    await createTestEvent(world, { startsAt: addHours(world.clock.now(), 2) }),
    pair.haoran,
  );

  async function openNextUpOffline(member) {
    const phone = await openPhone({ member, language: member.locale, path: '/chats' });
    const strip = phone.getByRole('button', { name: /^(Next up|下一个安排)/ });
    await expect(strip).toContainText(member === pair.emma ? 'Pepper House' : '饺子之夜');
    await phone.setOffline(true);
    await expect(phone.getByText(/^(Offline|当前离线)$/)).toBeVisible();
    await phone.restartApp();
    await strip.click();
    return phone;
  }

  await expect((await openNextUpOffline(pair.emma)).getByText('安福路8号')).toBeVisible();
  await expect((await openNextUpOffline(pair.haoran)).getByRole('img', { name: /二维码/ })).toBeVisible();
});

test('a meet-up in Plans is added to the calendar', async ({ world, pair, openPhone }) => {
  await createAcceptedMeetup(world, pair, 48);
  const phone = await openPhone({ member: pair.emma, path: '/plans' });

  await phone.getByRole('button', { name: /Meet-up with 浩然/ }).click();
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: 'Add to calendar' }).click();

  const calendarFile = await readText(await (await download).createReadStream());
  expect(calendarFile.replaceAll('\r\n ', '')).toContain(
    'SUMMARY:Meet-up with 浩然\r\nLOCATION:Pepper House\\, 8 Anfu Road',
  );
});

test('the private question after a meet-up leads to a review or a report', async ({
  world,
  pair,
  openChat,
}) => {
  const { venue } = await createAcceptedMeetup(world, pair, 1);
  const englishPhone = await openChat(pair.emma);
  await expect(englishPhone.getByRole('button', { name: /^Meet-up · / })).toBeVisible();
  world.clock.advance({ hours: 5 });
  await world.runJobs();
  const chinesePhone = await openChat(pair.haoran);

  await englishPhone.getByRole('button', { name: 'There was a problem' }).click();
  await englishPhone.getByRole('button', { name: 'Report 浩然' }).click();
  await expect(englishPhone).toHaveURL(new RegExp(`report.*${pair.haoran.id}`, 'i'));

  await chinesePhone.getByRole('button', { name: '很愉快' }).click();
  await chinesePhone.getByRole('button', { name: '点评“花椒小馆”' }).click();
  await expect(chinesePhone).toHaveURL(new RegExp(`venues/${venue.id}/review`));

  await chinesePhone.getByRole('radio', { name: '5 星' }).click();
  await chinesePhone.getByLabel('点评内容').fill('麻婆豆腐很下饭，店里也安静，适合第一次见面慢慢聊。');
  await chinesePhone.getByRole('button', { name: '发布点评' }).click();
  await expect(chinesePhone).toHaveURL(new RegExp(`venues/${venue.id}$`));
});
