import type { ParsedInputOf } from '@expat/contract/core/endpoint';
import { publishedTitle, type stories, type StoryContent, storyLimits } from '@expat/contract/stories';
import type { Block, MediaBlock } from '@expat/contract/story-body/blocks';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/db/connection.ts';
import { isFirstSubmission } from '../../platform/db/submissions.ts';
import type { Viewer } from '../../platform/http/route.ts';
import type { RateRule } from '../../platform/rate-limits.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { runTransaction } from '../../platform/transaction.ts';
import { awardPoints } from '../points/index.ts';
import { isHiddenText } from '../visibility/index.ts';
import { buildBodyColumns } from './body-columns.ts';
import { attachStoryMedia } from './story-media.ts';
import { replaceVenueTags } from './venue-tags.ts';

const newStoryRate: RateRule = { name: 'new-stories', points: storyLimits.newStoriesPerDay, seconds: 86_400 };

interface LockedStory {
  id: string;
  authorId: string;
  isDraft: boolean;
}

function requireBlocks(bodyHtml: string): Block[] {
  const { blocks, errorCode } = sanitiseBody(bodyHtml);
  if (errorCode) throw new Refusal(errorCode);
  return blocks;
}

async function publishDraft(ctx: Context, tx: Transaction, { id, authorId }: LockedStory): Promise<void> {
  await tx`update stories set state = 'published', published_at = ${ctx.clock.now()}, edited_at = null where id = ${id}`;
  await awardPoints(ctx, tx, { memberId: authorId, kind: 'story', sourceId: id });
}

async function assertTextNotHidden(tx: Transaction, story: LockedStory): Promise<void> {
  const rows = await tx`
    select from stories s where s.id = ${story.id} and ${isHiddenText(tx, story, tx`convert_html_to_text(s.body_html)`)}`;
  if (rows.length > 0) throw new Refusal('story_text_hidden');
}

async function writeRevision(
  ctx: Context,
  tx: Transaction,
  story: LockedStory,
  content: StoryContent & { blocks: Block[] },
): Promise<void> {
  const { blocks, coverId } = await attachStoryMedia(tx, story.id, story.authorId, content);
  const isComplete = blocks.length > 0 && publishedTitle.safeParse(content.title).success;
  const isPublished = content.publish || !story.isDraft;
  if (isPublished && !isComplete) throw new Refusal('story_incomplete');

  const firstPhoto = blocks.find((block): block is MediaBlock => block.type === 'photo');
  const columns = {
    ...buildBodyColumns(blocks),
    title: content.title,
    coverId: coverId ?? firstPhoto?.mediaId ?? null,
    hasChosenCover: coverId !== null,
    editedAt: ctx.clock.now(),
  };
  await tx`update stories set ${tx(columns)}, blocks = ${JSON.stringify(blocks)}::text::json where id = ${story.id}`;
  if (isPublished) await assertTextNotHidden(tx, story);
  if (content.publish && story.isDraft) await publishDraft(ctx, tx, story);
  await replaceVenueTags(tx, story.id, content.venueIds);
}

export async function createStory(
  ctx: Context,
  { id, ...content }: ParsedInputOf<typeof stories.createStory>,
  author: Viewer,
): Promise<void> {
  const blocks = requireBlocks(content.bodyHtml);
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, id, author.id))) return;
    await ctx.limits.consume(newStoryRate, author.id);
    await tx`
      insert into stories (id, author_id, title, body_html, state, created_at)
      values (${id}, ${author.id}, '', '', 'draft', ${ctx.clock.now()})`;
    await writeRevision(ctx, tx, { id, authorId: author.id, isDraft: true }, { ...content, blocks });
  });
}

export async function updateStory(
  ctx: Context,
  { storyId, revisionId, ...content }: ParsedInputOf<typeof stories.updateStory>,
  author: Viewer,
): Promise<void> {
  const blocks = requireBlocks(content.bodyHtml);
  await runTransaction(ctx, async (ctx, tx) => {
    if (!(await isFirstSubmission(tx, revisionId, author.id))) return;
    const story = found(
      await tx<LockedStory[]>`
        select id, author_id, state = 'draft' as is_draft from stories
        where id = ${storyId} and author_id = ${author.id} for no key update`,
    );
    await writeRevision(ctx, tx, story, { ...content, blocks });
  });
}
