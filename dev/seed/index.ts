import { databaseName } from '../../server/src/platform/db/address.ts';
import { hasMark, setMark } from '../../server/src/platform/db/marks.ts';
import type { Environment } from '../environment.ts';
import { createDemo } from './demo.ts';
import { seedChat } from './chat.ts';
import { seedEvents } from './events.ts';
import { seedFeed } from './feed.ts';
import { seedGuides } from './guides.ts';
import { seedMatching } from './matching.ts';
import { seedProfiles } from './profiles.ts';
import { seedEventReviews, seedReviews } from './reviews.ts';
import { seedSafety } from './safety.ts';
import { seedStories } from './stories.ts';
import { seedVenues } from './venues.ts';
import { seedWallet } from './wallet.ts';

// Each part may use what the parts before it made.
const parts = [
  seedProfiles,
  seedVenues,
  seedReviews,
  seedGuides,
  seedEvents,
  seedEventReviews,
  seedMatching,
  seedFeed,
  seedStories,
  seedChat,
  seedWallet,
  seedSafety,
];

export async function seedDemoOnce(environment: Environment): Promise<void> {
  const { sql, settings } = environment.server.ctx;
  if (await hasMark(sql, 'demo made')) return;
  if (!(await setMark(sql, 'demo begun'))) {
    console.warn(`The demo is incomplete. To make it afresh: dropdb ${databaseName(settings.DATABASE_URL)}`);
    return;
  }

  console.log('Making the demo. This happens once.');
  const demo = await createDemo(environment);
  for (const seed of parts) {
    await seed(demo);
    environment.clock.set(new Date());
  }
  await environment.runJobs();
  environment.deliveries.length = 0;
  await setMark(sql, 'demo made');
}
