import { randomUUID } from 'node:crypto';
import { matching } from '@expat/contract/matching';
import { DateTime } from 'luxon';
import { type CastName, demoCities } from './cast.ts';
import type { Demo } from './demo.ts';

type Pair = [CastName, CastName];

const olderMatches: Pair[] = [
  ['emma', 'xiaoyu'],
  ['emma', 'mateo'],
  ['emma', 'zimo'],
  ['emma', 'priya'],
  ['haoran', 'camille'],
  ['haoran', 'lukas'],
  ['haoran', 'yuna'],
  ['mei', 'tom'],
  ['mei', 'jiaqi'],
  ['jun', 'kofi'],
];
const newMatches: Pair[] = [
  ['anan', 'emma'],
  ['tom', 'haoran'],
];

// Emma and Haoran have not decided on each other, so that two phones can match them.
const unansweredLikes: Pair[] = [
  ['siyuan', 'emma'],
  ['kofi', 'emma'],
  ['yuna', 'emma'],
  ['jiaqi', 'haoran'],
  ['anan', 'haoran'],
  ['mateo', 'haoran'],
  ['priya', 'mei'],
  ['xiaoyu', 'jun'],
];

const trips: { name: CastName; city: keyof typeof demoCities; startsInDays: number; dayCount: number }[] = [
  { name: 'emma', city: 'bangkok', startsInDays: 21, dayCount: 8 },
  { name: 'haoran', city: 'chengdu', startsInDays: 9, dayCount: 4 },
  { name: 'ploy', city: 'shanghai', startsInDays: 2, dayCount: 7 },
  { name: 'nora', city: 'shanghai', startsInDays: 12, dayCount: 5 },
];

async function sendLike({ members }: Demo, [from, to]: Pair): Promise<void> {
  await members[from].call(matching.recordDecision, { memberId: members[to].id, value: 'like' });
}

/** The first of each pair completes the match, so the second is notified. */
async function seedMatches(demo: Demo, pairs: Pair[]): Promise<void> {
  for (const [first, second] of pairs) {
    await sendLike(demo, [second, first]);
    await sendLike(demo, [first, second]);
  }
}

async function seedTrips({ members }: Demo): Promise<void> {
  for (const { name, city, startsInDays, dayCount } of trips) {
    const start = DateTime.now().plus({ days: startsInDays });
    await members[name].call(matching.saveTrip, {
      id: randomUUID(),
      cityId: demoCities[city],
      startsOn: start.toISODate(),
      endsOn: start.plus({ days: dayCount - 1 }).toISODate(),
    });
  }
}

/** Every checked-in guest joins, except Emma, whose account shows the invitation. */
async function seedMetTonight({ members }: Demo): Promise<void> {
  for (const member of Object.values(members).filter(({ id }) => id !== members.emma.id)) {
    const { metTonightEvents } = await member.call(matching.getStack, {});
    for (const event of metTonightEvents) {
      await member.call(matching.setMetTonightJoined, { eventId: event.id, hasJoined: true });
    }
  }
}

export async function seedMatching(demo: Demo): Promise<void> {
  await seedTrips(demo);
  await seedMetTonight(demo);
  demo.goBack({ days: 12 });
  await seedMatches(demo, olderMatches);
  demo.goBack({ hours: 3 });
  await seedMatches(demo, newMatches);
  for (const pair of unansweredLikes) await sendLike(demo, pair);
}
