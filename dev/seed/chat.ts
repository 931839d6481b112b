import { randomUUID } from 'node:crypto';
import { venues } from '@expat/contract/venues';
import { DateTime } from 'luxon';
import type { CastName } from './cast.ts';
import { openConversation } from './conversation.ts';
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';
import { demoEvents } from './events.ts';

function getShanghaiTime(dayOffset: number, hour: number): DateTime {
  return DateTime.local({ zone: 'Asia/Shanghai' }).startOf('day').plus({ days: dayOffset, hours: hour });
}

/** Lunch or dinner between 1 and 24 hours from now, so that it qualifies for the "Next up" strip. */
function getNextMealTime(): DateTime {
  const earliestTime = DateTime.now().plus({ hours: 1 });
  return (
    [getShanghaiTime(0, 12), getShanghaiTime(0, 18)].find((time) => time > earliestTime) ??
    getShanghaiTime(1, 12)
  );
}

/** Text to translate, a photo, stock phrases, an accepted meet-up and unread messages. */
async function seedDinnerPlan(demo: Demo, name: CastName, partnerName: CastName): Promise<void> {
  const [member, partner] = await openConversation(demo, name, partnerName);
  demo.goBack({ days: 2 });
  await partner.sendText('askAboutSpice');
  await member.sendText('mediumSpice');
  await partner.sendImage('hotpot');
  await partner.sendText('lastNightDinner');
  await member.sendText('takeMeThere');
  demo.goBack({ days: 1 });
  await member.acceptProposal(await partner.proposeVenue(demoVenues.redLanternHotpot.id, getNextMealTime()));
  await member.sendPhrase('split_bill');
  await member.markAllRead();
  demo.goBack({ minutes: 25 });
  await partner.sendPhrase('sounds_good');
  await partner.sendText('tableBooked');
}

/** A meet-up two days ago, which awaits feedback. */
async function seedPastMeetup(demo: Demo, name: CastName, partnerName: CastName): Promise<void> {
  const [member, partner] = await openConversation(demo, name, partnerName);
  demo.goBack({ days: 5 });
  await member.sendText('coffeeThisWeek');
  await partner.sendText('gladly');
  await partner.acceptProposal(
    await member.proposeVenue(demoVenues.laneRoasters.id, getShanghaiTime(-2, 15)),
  );
  demo.environment.clock.set(getShanghaiTime(-2, 20).toJSDate());
  await partner.sendPhrase('great_time');
  await member.markAllRead();
}

/** The partner already has a ticket. */
async function seedEventInvite(demo: Demo, name: CastName, partnerName: CastName): Promise<void> {
  const [member, partner] = await openConversation(demo, name, partnerName);
  demo.goBack({ hours: 7 });
  await member.sendText('weekendRide');
  await partner.sendText('sundayMorning');
  await partner.inviteToEvent(demoEvents.free);
  await member.markAllRead();
}

/** A pending proposal with a warning: the partner added the bar, and nobody has reviewed it. */
async function seedUnknownBarProposal(
  demo: Demo,
  name: CastName,
  partnerName: CastName,
  barName: string,
): Promise<void> {
  const [, partner] = await openConversation(demo, name, partnerName);
  demo.goBack({ hours: 2 });
  const bar = await demo.members[partnerName].call(venues.createVenue, {
    id: randomUUID(),
    name: barName,
    category: 'bar',
    position: { lat: 31.2362, lng: 121.4771 },
  });
  await partner.sendText('newBar');
  await partner.proposeVenue(bar.id, getShanghaiTime(3, 21));
}

/** Gives a new match a "You both saved it" suggestion. */
async function seedSharedSave({ members }: Demo, names: CastName[], venueKey: DemoVenueKey): Promise<void> {
  for (const name of names) await members[name].call(venues.saveVenue, { venueId: demoVenues[venueKey].id });
}

export async function seedChat(demo: Demo): Promise<void> {
  await seedSharedSave(demo, ['emma', 'anan'], 'paperBoatBooks');
  await seedSharedSave(demo, ['emma', 'haoran', 'tom'], 'flourMillGallery');

  await seedPastMeetup(demo, 'emma', 'priya');
  await seedDinnerPlan(demo, 'emma', 'xiaoyu');
  await seedEventInvite(demo, 'emma', 'mateo');
  await seedUnknownBarProposal(demo, 'emma', 'zimo', 'Velvet Room 丝绒酒廊');

  await seedPastMeetup(demo, 'haoran', 'lukas');
  await seedDinnerPlan(demo, 'haoran', 'camille');
  await seedEventInvite(demo, 'haoran', 'lukas');
  await seedUnknownBarProposal(demo, 'haoran', 'yuna', 'Moonlight Cellar 月光酒窖');

  await seedEventInvite(demo, 'mei', 'jiaqi');
}
