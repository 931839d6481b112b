import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import type { stories } from '@expat/contract/stories';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql } from '../../platform/db/connection.ts';
import { jsonArray } from '../../platform/db/json.ts';
import { byTime, pageJson } from '../../platform/db/paging.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { buildVideoJson, photoJson } from '../media/index.ts';
import { venueSummaryJson } from '../venues/index.ts';
import { visibleTo } from '../visibility/index.ts';
import { buildSummaryFields } from './story-json.ts';

type PageInput = ParsedInputOf<typeof stories.listLatest>;

function isVisibleStory(sql: Sql, viewer: Viewer): Fragment {
  return visibleTo(sql, viewer.id, { member: 'story.author_id', status: 'story.state' });
}

function selectStoryPage(
  sql: Sql,
  { cursor, limit }: PageInput,
  timeColumn: string,
  condition: Fragment,
): Fragment {
  const keyset = byTime(sql, [timeColumn, 'story.id'], cursor);
  return pageJson(
    sql,
    limit,
    sql`
      select json_build_object(${buildSummaryFields(sql)}) as item, ${keyset.cursor} as cursor
      from stories story where ${condition} and ${keyset.isPastCursor} order by ${keyset.order}`,
  );
}

export function selectLatestStories({ sql }: Context, input: PageInput, viewer: Viewer): Fragment {
  const condition = sql`story.state = 'published' and ${visibleTo(sql, viewer.id, { member: 'story.author_id' })}`;
  return selectStoryPage(sql, input, 'story.published_at', condition);
}

export function selectMemberStories(
  { sql }: Context,
  input: ParsedInputOf<typeof stories.listByMember>,
  viewer: Viewer,
): Fragment {
  const condition = sql`
    story.author_id = ${input.memberId} and story.published_at is not null and ${isVisibleStory(sql, viewer)}`;
  return selectStoryPage(sql, input, 'story.published_at', condition);
}

export function selectDrafts({ sql }: Context, input: PageInput, viewer: Viewer): Fragment {
  return selectStoryPage(
    sql,
    input,
    'story.edited_at',
    sql`story.author_id = ${viewer.id} and story.published_at is null`,
  );
}

export function selectStory(
  { sql }: Context,
  { storyId }: ParsedInputOf<typeof stories.getStory>,
  viewer: Viewer,
): Fragment {
  const selectMedia = (kind: string, json: Fragment): Fragment =>
    jsonArray(sql, sql`select ${json} from media m where m.id = any(story.media) and m.kind = ${kind}`);
  const venues = sql`
    select ${venueSummaryJson(sql, 'tag.venue_id', viewer.id)} from story_venues tag join venues v on v.id = tag.venue_id
    where tag.story_id = story.id and v.status <> 'hidden' order by tag.position`;

  return sql`
    select json_build_object(
      ${buildSummaryFields(sql)}, 'hasChosenCover', story.has_chosen_cover, 'blocks', story.blocks,
      'photos', ${selectMedia('photo', photoJson(sql, 'm.id'))},
      'videos', ${selectMedia('video', buildVideoJson(sql, 'm.id'))},
      'venues', ${jsonArray(sql, venues)},
      'isFollowingAuthor', exists (select from follows where follower_id = ${viewer.id} and followee_id = story.author_id),
      'tipCount', story.tip_count,
      'tipTotalFen', case when story.author_id = ${viewer.id} then story.tip_total_fen end,
      'editedAt', story.edited_at)
    from stories story where story.id = ${storyId} and ${isVisibleStory(sql, viewer)}`;
}
