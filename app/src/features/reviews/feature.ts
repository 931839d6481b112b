import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    ReviewEditor: { venueId: string; draftId?: string };
    MemberReviews: { memberId: string };
  }
}

export const reviewsFeature: AppFeature = {};
