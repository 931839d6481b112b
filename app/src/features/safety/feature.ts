import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Report: {
      targetType: 'profile' | 'review' | 'post' | 'comment' | 'story' | 'message' | 'venue' | 'guide';
      targetId: string;
    };
  }
}

export const safetyFeature: AppFeature = {};
