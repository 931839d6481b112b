import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Post: { postId: string };
    PostComposer: { postId?: string; venueId?: string; eventId?: string; draftId?: string } | undefined;
    MemberPosts: { memberId: string };
  }
}

export const feedFeature: AppFeature = {};
