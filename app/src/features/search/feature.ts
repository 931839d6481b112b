import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Search: { category?: string } | undefined;
  }
}

export const searchFeature: AppFeature = {};
