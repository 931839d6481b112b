import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Me: undefined;
    Member: { memberId: string };
  }
}

export const membersFeature: AppFeature = {};
