import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Story: { storyId: string };
    StoryEditor: { storyId?: string; draftId?: string } | undefined;
    MemberStories: { memberId: string };
  }
}

export const storiesFeature: AppFeature = {};
