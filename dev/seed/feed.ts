import { randomUUID } from 'node:crypto';
import { feed } from '@expat/contract/feed';
import { follows } from '@expat/contract/follows';
import { leaderboardTimeZone } from '@expat/contract/points';
import { DateTime } from 'luxon';
import { cast, type CastName, demoCities } from './cast.ts';
import postData from './data/posts.json' with { type: 'json' };
import type { Demo } from './demo.ts';
import { type DemoVenueKey, demoVenues } from './demo-venues.ts';
import { demoEvents } from './events.ts';
import { type SceneName, uploadSceneImage } from './illustrations/index.ts';

interface DemoPost {
  author: CastName;
  /** Before the present or, with `isLastMonth`, before the start of the leaderboard's month. */
  hoursAgo: number;
  isLastMonth?: boolean;
  text: string;
  scenes?: SceneName[];
  venue?: DemoVenueKey;
  event?: keyof typeof demoEvents;
  likeCount: number;
  comments?: [author: CastName, text: string][];
}

const demoPosts = postData as DemoPost[];
const castNames = Object.keys(cast) as CastName[];

/** 浩然 follows few enough members to be shown suggested experts. */
const followeesByFollower: Partial<Record<CastName, CastName[]>> = {
  emma: ['mei', 'mateo', 'jun', 'haoran', 'priya', 'xiaoyu', 'kofi'],
  haoran: ['emma', 'xiaoyu', 'zimo', 'jiaqi'],
  mei: ['emma', 'mateo', 'laotang', 'jun', 'camille', 'xiaoyu', 'ploy'],
  jun: ['emma', 'haoran', 'mei', 'mateo', 'laotang', 'lukas'],
  mateo: ['mei', 'emma', 'kofi'],
  priya: ['emma', 'mei', 'yuna'],
  xiaoyu: ['emma', 'haoran', 'mei', 'laotang'],
  nora: ['laotang', 'mei'],
  wenjie: ['ploy', 'laotang'],
};
const defaultFollowees: CastName[] = ['mei', 'mateo', 'jun'];

async function seedFollows({ members }: Demo, follower: CastName): Promise<void> {
  for (const followee of followeesByFollower[follower] ?? defaultFollowees) {
    await members[follower].call(follows.setFollowing, { memberId: members[followee].id, isFollowing: true });
  }
}

function uploadPhotos(
  { members }: Demo,
  { author, scenes = [] }: DemoPost,
  postIndex: number,
): Promise<string[]> {
  return Promise.all(
    scenes.map((scene, index) => uploadSceneImage(members[author], scene, postIndex + index)),
  );
}

async function seedPost({ members, environment }: Demo, post: DemoPost, photoIds: string[]): Promise<void> {
  const postId = randomUUID();
  const now = DateTime.local({ zone: leaderboardTimeZone });
  environment.clock.set(
    (post.isLastMonth ? now.startOf('month') : now).minus({ hours: post.hoursAgo }).toJSDate(),
  );
  await members[post.author].call(feed.createPost, {
    id: postId,
    text: post.text,
    photoIds,
    venueId: post.venue && demoVenues[post.venue].id,
    eventId: post.event && demoEvents[post.event],
    cityId: demoCities[cast[post.author].city],
  });

  const authorIndex = castNames.indexOf(post.author);
  const likers = [...castNames.slice(authorIndex + 1), ...castNames.slice(0, authorIndex)].slice(
    0,
    post.likeCount,
  );
  await Promise.all(likers.map((name) => members[name].call(feed.setLiked, { postId, isLiked: true })));
  for (const [name, text] of post.comments ?? []) {
    environment.clock.advance({ minutes: 11 });
    await members[name].call(feed.createComment, { id: randomUUID(), postId, text });
  }
}

export async function seedFeed(demo: Demo): Promise<void> {
  demo.goBack({ days: 25 });
  await Promise.all(castNames.map((name) => seedFollows(demo, name)));

  const photoIdsByPost = await Promise.all(demoPosts.map((post, index) => uploadPhotos(demo, post, index)));
  for (const [index, post] of demoPosts.entries()) await seedPost(demo, post, photoIdsByPost[index] ?? []);
}
