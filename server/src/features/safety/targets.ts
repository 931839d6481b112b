import { type ReportTargetType, reportTargetType } from '@expat/contract/labels/reports';
import type { Context } from '../../platform/context.ts';
import type { Fragment, Sql, Transaction } from '../../platform/db/connection.ts';
import { setMessageHidden } from '../chat/index.ts';
import { setCommentHidden, setPostHidden } from '../feed/index.ts';
import { setGuideHidden } from '../guides/index.ts';
import { buildVideoJson } from '../media/index.ts';
import { setProfileHidden } from '../profiles/index.ts';
import { setReviewHidden } from '../reviews/index.ts';
import { setStoryHidden } from '../stories/index.ts';
import { setVenueHidden } from '../venues/index.ts';

/** How to read and hide one type of content. The strings are SQL expressions over its row, aliased `t`. */
interface TargetDefinition {
  table: string;
  /** Excludes rows that no other member can have seen. */
  condition?: string;
  authorId: string;
  isHidden: string;
  /** True for content that editors published, imported or verified. */
  isEditorial?: string;
  title?: string;
  text: string;
  rating?: string;
  mediaIds?: string;
  linkPath?: string;
  /** Also corrects whatever depends on the content, such as averages and points. */
  setHidden(ctx: Context, tx: Transaction, id: string, isHidden: boolean): Promise<void>;
}

export const targetDefinitions: Record<ReportTargetType, TargetDefinition> = {
  profile: {
    table: 'users',
    condition: 't.display_name is not null',
    authorId: 't.id',
    isHidden: 't.is_withheld',
    title: 't.display_name',
    text: 't.bio',
    mediaIds: 't.photos',
    linkPath: `'members/' || t.id`,
    setHidden: setProfileHidden,
  },
  review: {
    table: 'reviews',
    authorId: 't.author_id',
    isHidden: `t.status = 'hidden'`,
    text: 't.body',
    rating: 't.rating',
    mediaIds: 't.photos',
    linkPath: `'venues/' || t.venue_id`,
    setHidden: setReviewHidden,
  },
  post: {
    table: 'posts',
    authorId: 't.author_id',
    isHidden: `t.status = 'hidden'`,
    text: 't.text',
    mediaIds: 't.photos || t.video_id',
    linkPath: `'posts/' || t.id`,
    setHidden: setPostHidden,
  },
  comment: {
    table: 'comments',
    authorId: 't.author_id',
    isHidden: `t.status = 'hidden'`,
    text: 't.text',
    linkPath: `'posts/' || t.post_id`,
    setHidden: setCommentHidden,
  },
  story: {
    table: 'stories',
    condition: `t.state <> 'draft'`,
    authorId: 't.author_id',
    isHidden: `t.state = 'hidden'`,
    title: 't.title',
    text: 'convert_html_to_text(t.body_html)',
    mediaIds: 't.cover_id || array_remove(t.media, t.cover_id)',
    linkPath: `'stories/' || t.id`,
    setHidden: setStoryHidden,
  },
  message: {
    table: 'messages',
    authorId: 't.sender_id',
    isHidden: `t.status = 'hidden'`,
    text: `coalesce(t.text, '')`,
    mediaIds: 'array[t.photo_id]',
    setHidden: setMessageHidden,
  },
  venue: {
    table: 'venues',
    condition: `t.status <> 'merged'`,
    authorId: 't.added_by',
    isHidden: `t.status = 'hidden'`,
    isEditorial: `t.source <> 'member' or t.verified_at is not null`,
    title: `concat_ws(' · ', t.name_en, t.name_zh, t.name_local)`,
    text: `concat_ws(chr(10), t.address_en, t.address_local, t.phone, t.hours)`,
    linkPath: `'venues/' || t.id`,
    setHidden: setVenueHidden,
  },
  guide: {
    table: 'guides',
    authorId: 't.editor_id',
    isHidden: `t.status = 'hidden'`,
    isEditorial: 'not t.is_by_expert',
    title: `concat_ws(' · ', t.title_en, nullif(t.title_zh, t.title_en))`,
    text: `concat_ws(chr(10), nullif(t.body_en, ''), nullif(t.body_zh, ''), (
      select string_agg(nullif(trim(entry.note_en || ' ' || entry.note_zh), ''), chr(10) order by entry.position)
      from guide_venues entry where entry.guide_id = t.id))`,
    mediaIds: 'array[t.cover_id]',
    linkPath: `'guides/' || t.id`,
    setHidden: setGuideHidden,
  },
};

/**
 * Selects `author_id`, `is_hidden`, `is_editorial`, `link_path` and `content` (a `ReportedContent`) of one
 * target, or no row if it does not exist.
 */
export function selectTarget(sql: Sql, targetType: ReportTargetType, idCondition: Fragment): Fragment {
  const definition = targetDefinitions[targetType];
  const selectMedia = (kind: 'photo' | 'video', value: Fragment): Fragment => sql`array(
    select ${value}
    from unnest(${sql.unsafe(definition.mediaIds ?? `'{}'::uuid[]`)}) with ordinality listed (id, index)
    join media m on m.id = listed.id and m.kind = ${kind}
    order by listed.index)`;

  return sql`
    select ${sql.unsafe(definition.authorId)} as author_id, ${sql.unsafe(definition.isHidden)} as is_hidden,
      ${sql.unsafe(definition.isEditorial ?? 'false')} as is_editorial,
      (${sql.unsafe(definition.linkPath ?? 'null')})::text as link_path,
      jsonb_build_object(
        'title', ${sql.unsafe(definition.title ?? 'null')}, 'text', ${sql.unsafe(definition.text)},
        'rating', ${sql.unsafe(definition.rating ?? 'null')},
        'photoIds', ${selectMedia('photo', sql`m.id`)},
        'videos', ${selectMedia('video', buildVideoJson(sql, 'm.id'))}) as content
    from ${sql(definition.table)} t
    where ${idCondition} and ${sql.unsafe(definition.condition ?? 'true')}`;
}

/** `selectTarget` for a row of `moderation_cases c`, to join laterally. */
export function selectCaseTarget(sql: Sql): Fragment {
  return reportTargetType.options
    .map((type) => selectTarget(sql, type, sql`c.target_type = ${type} and t.id = c.target_id`))
    .reduce((union, branch) => sql`${union} union all ${branch}`);
}
