import { type AppFeature, screen } from '../../navigation';
import { MemberReviewsScreen } from './MemberReviewsScreen';
import { reviewDraftKind } from './review-draft';
import { ReviewEditorScreen } from './ReviewEditorScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    ReviewEditor: { venueId: string; draftId?: string };
    MemberReviews: { memberId: string };
  }
}

export const reviewsFeature: AppFeature = {
  screens: [
    screen('ReviewEditor', ReviewEditorScreen, 'venues/:venueId/review'),
    screen('MemberReviews', MemberReviewsScreen, 'members/:memberId/reviews'),
  ],
  draftKinds: [reviewDraftKind],
  errors,
};
