import { discover } from '@expat/contract/discover';
import { members } from '@expat/contract/members';
import { points } from '@expat/contract/points';
import { stories, type Story } from '@expat/contract/stories';
import { getBlockText } from '@expat/contract/story-body/blocks';
import { sanitiseBody } from '@expat/contract/story-body/sanitise';
import { serialiseBody } from '@expat/contract/story-body/serialise';
import type { VenueSummary } from '@expat/contract/venues';
import { type DraftKind, type FormPhoto, type FormVideo, isLocal } from '../../data';

export interface StoryDraft {
  /** Null until the story has been saved to the server. */
  storyId: string | null;
  title: string;
  /** As the editor produced it. It is sanitised before it is shown or sent. */
  bodyHtml: string;
  cover: FormPhoto | null;
  /** Media stays listed after it is deleted from the body, so that Undo can bring it back. */
  photos: FormPhoto[];
  videos: FormVideo[];
  venues: VenueSummary[];
  publish: boolean;
}

export const emptyStoryDraft: StoryDraft = {
  storyId: null,
  title: '',
  bodyHtml: '',
  cover: null,
  photos: [],
  videos: [],
  venues: [],
  publish: false,
};

export function buildStoryDraft(story: Story): StoryDraft {
  return {
    storyId: story.id,
    title: story.title,
    bodyHtml: serialiseBody(story.blocks),
    cover: story.hasChosenCover ? story.cover : null,
    photos: story.photos,
    videos: story.videos,
    venues: story.venues,
    publish: story.state !== 'draft',
  };
}

/** The reads that change when a story is saved or deleted. */
export const storyQueries = [
  stories.getStory,
  stories.listLatest,
  stories.listByMember,
  stories.listDrafts,
  discover.getCityPage,
  discover.getVenuePage,
  members.getMember,
  points.getLeaderboard,
];

export const storyDraftKind: DraftKind<StoryDraft> = {
  name: 'story',
  label: { en: 'Story', zh: '故事' },
  sentText: { en: 'Your story was sent', zh: '故事已提交' },
  summarise: ({ title, bodyHtml }) =>
    title.trim() || (sanitiseBody(bodyHtml).blocks.map(getBlockText).find(Boolean) ?? ''),
  attachments({ cover, photos, videos, bodyHtml }) {
    const inlineMedia = [...photos, ...videos].filter(({ id }) => bodyHtml.includes(id));
    return (cover ? [cover, ...inlineMedia] : inlineMedia).filter(isLocal);
  },
  async send(api, { id, content: { storyId, title, bodyHtml, cover, venues, publish } }, cache) {
    const content = {
      title,
      publish,
      bodyHtml: serialiseBody(sanitiseBody(bodyHtml).blocks),
      coverId: cover?.id ?? null,
      venueIds: venues.map((venue) => venue.id),
    };
    if (storyId) await api.call(stories.updateStory, { ...content, storyId, revisionId: id });
    else await api.call(stories.createStory, { ...content, id });
    cache.keepForOffline(stories.getStory, { storyId: storyId ?? id });
  },
  refreshes: storyQueries,
  openComposer: (navigation, { id, content }) =>
    navigation.navigate(
      'StoryEditor',
      content.storyId ? { storyId: content.storyId, draftId: id } : { draftId: id },
    ),
};
