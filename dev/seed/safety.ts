import { randomUUID } from 'node:crypto';
import { accounts } from '@expat/contract/accounts';
import { chat } from '@expat/contract/chat';
import type { InputOf } from '@expat/contract/core/endpoint';
import { feed } from '@expat/contract/feed';
import type { ReportReason } from '@expat/contract/labels/reports';
import { matching } from '@expat/contract/matching';
import { moderation } from '@expat/contract/moderation';
import { notifications } from '@expat/contract/notifications';
import { profiles } from '@expat/contract/profiles';
import { reviews } from '@expat/contract/reviews';
import { safety } from '@expat/contract/safety';
import { found } from '../../server/src/platform/refusal.ts';
import { createClient } from '../client.ts';
import { demoCities } from './cast.ts';
import { demoVenues } from './demo-venues.ts';
import type { Demo, DemoMember } from './demo.ts';
import { type SceneName, uploadSceneImage } from './illustrations/index.ts';

type Target = Pick<InputOf<typeof safety.createReport>, 'targetType' | 'targetId'>;

interface Offender {
  address: string;
  displayName: string;
  bio: string;
  scene: SceneName;
}

/** Offenders have accounts of their own, so that the demo's regular members break no rules. */
async function signUpOffender(
  { environment }: Demo,
  { address, scene, ...profile }: Offender,
): Promise<DemoMember> {
  const guest = createClient(environment.url);
  await guest.call(accounts.requestCode, { address });
  const { code = '' } = found(environment.deliveries.filter(({ to }) => to === address));
  const { token, account } = await guest.call(accounts.signIn, { address, code });

  const member = { id: account.id, ...createClient(environment.url, token) };
  await member.call(profiles.saveProfile, {
    ...profile,
    photoIds: [await uploadSceneImage(member, scene, 3)],
    birthYear: 1996,
    homeCityId: demoCities.shanghai,
    nationality: 'CA',
    interests: ['coffee', 'tea', 'film'],
  });
  return member;
}

async function sendReport(
  reporter: DemoMember,
  target: Target,
  reason: ReportReason,
  note = '',
): Promise<void> {
  const includesChat = target.targetType === 'message';
  await reporter.call(safety.createReport, { id: randomUUID(), ...target, reason, note, includesChat });
}

async function createPost(author: DemoMember, text: string, photoIds: string[] = []): Promise<Target> {
  const id = randomUUID();
  await author.call(feed.createPost, { id, text, photoIds, cityId: demoCities.shanghai });
  return { targetType: 'post', targetId: id };
}

/** One post that an editor has hidden, one that is auto-hidden, and a review that is still visible. */
async function seedSpammer(demo: Demo): Promise<void> {
  const { emma, haoran, priya, lukas, mei, jun } = demo.members;
  demo.goBack({ days: 4 });
  const spammer = await signUpOffender(demo, {
    address: 'lucky@demo.example',
    displayName: 'Lucky Visa 好运代办',
    bio: 'Any visa, no documents needed.',
    scene: 'skyline',
  });
  await spammer.call(profiles.setStatus, { status: 'hidden' });

  const hiddenPost = await createPost(spammer, '代开各类发票，当天出票，加微信详聊。');
  await sendReport(emma, hiddenPost, 'spam');
  await sendReport(haoran, hiddenPost, 'scam');
  const { items: cases } = await jun.call(moderation.listCases, {});
  await jun.call(moderation.hideContent, { caseId: found(cases).id });

  demo.goBack({ hours: 7 });
  const post = await createPost(
    spammer,
    'Work visa in 48 HOURS, no documents! Pay the deposit today and skip the queue.',
    [await uploadSceneImage(spammer, 'street', 4)],
  );
  await sendReport(priya, post, 'scam', 'Asked my colleague for ¥3,000 up front, then stopped replying.');
  await sendReport(lukas, post, 'spam');
  await sendReport(haoran, post, 'scam', '这个账号之前也发过代办广告。');

  demo.goBack({ hours: 2 });
  const reviewId = randomUUID();
  await spammer.call(reviews.saveReview, {
    id: reviewId,
    venueId: demoVenues.tramMuseum.id,
    rating: 1,
    lang: 'en',
    body: 'Never been. Skip it and book my private tour instead, best price in town.',
  });
  await sendReport(
    mei,
    { targetType: 'review', targetId: reviewId },
    'fake',
    'They say they have never been there.',
  );
  for (const member of [emma, haoran]) await member.call(safety.blockMember, { memberId: spammer.id });
}

async function seedBarScam(demo: Demo): Promise<void> {
  const { tom } = demo.members;
  demo.goBack({ hours: 5 });
  const scammer = await signUpOffender(demo, {
    address: 'coco@demo.example',
    displayName: 'Coco',
    bio: 'I know all the best bars.',
    scene: 'cocktails',
  });
  await scammer.call(matching.recordDecision, { memberId: tom.id, value: 'like' });
  const { match } = await tom.call(matching.recordDecision, { memberId: scammer.id, value: 'like' });
  if (!match) throw new Error('Expected mutual likes to create a match');

  const sendText = (sender: DemoMember, text: string): Promise<{ id: string }> =>
    sender.call(chat.sendText, { id: randomUUID(), matchId: match.id, text });
  await sendText(scammer, 'Free tonight? My friend has a lovely little wine bar.');
  await sendText(tom, 'Sure. How about the Ferryman? It has good reviews.');
  const message = await sendText(scammer, 'No, only my friend’s place. Send ¥2,000 first to hold the table.');
  await sendReport(
    tom,
    { targetType: 'message', targetId: message.id },
    'scam',
    'Refuses to meet anywhere else.',
  );
  await scammer.call(profiles.setStatus, { status: 'hidden' });
}

export async function seedSafety(demo: Demo): Promise<void> {
  await seedSpammer(demo);
  await seedBarScam(demo);
  demo.goBack({ minutes: 40 });
  const venue: Target = { targetType: 'venue', targetId: demoVenues.cornerPanBuns.id };
  await sendReport(demo.members.jiaqi, venue, 'fake', '店已经搬到马路对面了，地址需要更新。');

  const until = new Date(Date.now() - 24 * 3600 * 1000).toISOString();
  await Promise.all(
    Object.values(demo.members).map((member) => member.call(notifications.markRead, { until })),
  );
}
