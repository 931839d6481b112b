import { type AppFeature, screen } from '../../navigation';
import { StoryEditorScreen } from './editor/StoryEditorScreen';
import { MemberStoriesScreen } from './MemberStoriesScreen';
import { StoryScreen } from './reader/StoryScreen';
import { StoriesScreen } from './StoriesScreen';
import { storyDraftKind } from './story-draft';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    Stories: undefined;
    Story: { storyId: string };
    StoryEditor: { storyId?: string; draftId?: string } | undefined;
    MemberStories: { memberId: string };
  }
}

export const storiesFeature: AppFeature = {
  screens: [
    screen('Stories', StoriesScreen, 'stories'),
    screen('Story', StoryScreen, 'stories/:storyId'),
    screen('StoryEditor', StoryEditorScreen, 'write-story'),
    screen('MemberStories', MemberStoriesScreen, 'members/:memberId/stories'),
  ],
  draftKinds: [storyDraftKind],
  errors,
};
