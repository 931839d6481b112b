import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Guide: { guideId: string };
    GuideEditor: { guideId?: string } | undefined;
    MyGuides: undefined;
  }
}

export const guidesFeature: AppFeature = {};
