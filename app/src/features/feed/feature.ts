import { type AppFeature, screen } from '../../navigation';
import { commentDraftKind } from './comment-draft';
import { FeedScreen } from './FeedScreen';
import { MemberPostsScreen } from './MemberPostsScreen';
import { postDraftKind } from './post-draft';
import { PostComposerScreen } from './PostComposerScreen';
import { PostScreen } from './PostScreen';
import { errors } from './strings';
import type { PostComposerParams } from './use-initial-draft';

declare module '../../navigation/routes' {
  interface Routes {
    Post: { postId: string };
    PostComposer: PostComposerParams | undefined;
    MemberPosts: { memberId: string };
  }
}

export const feedFeature: AppFeature = {
  tab: { name: 'Feed', Screen: FeedScreen },
  screens: [
    screen('Post', PostScreen, 'posts/:postId'),
    screen('PostComposer', PostComposerScreen, 'compose'),
    screen('MemberPosts', MemberPostsScreen, 'members/:memberId/posts'),
  ],
  draftKinds: [postDraftKind, commentDraftKind],
  errors,
};
