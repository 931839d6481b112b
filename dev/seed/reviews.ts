import { randomUUID } from 'node:crypto';
import type { ReviewTag } from '@expat/contract/labels/review-tags';
import { reviews } from '@expat/contract/reviews';
import { cast, type CastName } from './cast.ts';
import reviewData from './data/reviews.json' with { type: 'json' };
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import type { Demo } from './demo.ts';
import { type SceneName, uploadSceneImage } from './illustrations/index.ts';

interface DemoReview {
  venue: DemoVenueKey;
  author: CastName;
  rating: number;
  daysAgo: number;
  spendFen: number | null;
  tags: ReviewTag[];
  photos: [scene: SceneName, variant: number][];
  body: string;
}

async function createDemoReview(
  { members }: Demo,
  { venue, author, photos, ...fields }: DemoReview,
): Promise<void> {
  const member = members[author];
  await member.call(reviews.saveReview, {
    ...fields,
    id: randomUUID(),
    venueId: demoVenues[venue].id,
    lang: cast[author].locale,
    photoIds: await Promise.all(photos.map((photo) => uploadSceneImage(member, ...photo))),
  });
}

export async function seedReviews(demo: Demo): Promise<void> {
  const oldestFirst = (reviewData.history as DemoReview[]).toSorted((a, b) => b.daysAgo - a.daysAgo);
  for (const [days, dayReviews] of Map.groupBy(oldestFirst, ({ daysAgo }) => daysAgo)) {
    demo.goBack({ days });
    await Promise.all(dayReviews.map((review) => createDemoReview(demo, review)));
  }
}

/** Runs after the events are seeded, so that these reviews get the check-in mark. */
export async function seedEventReviews(demo: Demo): Promise<void> {
  await Promise.all((reviewData.afterEvent as DemoReview[]).map((review) => createDemoReview(demo, review)));
}
