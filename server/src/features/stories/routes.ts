import { stories } from '@expat/contract/stories';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { selectDrafts, selectLatestStories, selectMemberStories, selectStory } from './queries.ts';
import { createStory, updateStory } from './save-story.ts';
import { deleteStory } from './story-state.ts';

export const storiesFeature: Feature = {
  routes: [
    read(stories.listLatest, selectLatestStories),
    read(stories.listByMember, selectMemberStories),
    read(stories.listDrafts, selectDrafts),
    read(stories.getStory, selectStory),
    action(stories.createStory, createStory),
    action(stories.updateStory, updateStory),
    action(stories.deleteStory, (ctx, { storyId }, author) => deleteStory(ctx, storyId, author.id)),
  ],
};
