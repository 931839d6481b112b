import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    ProposeMeetup: { matchId?: string; venueId?: string };
    InviteToEvent: { matchId?: string; eventId?: string };
    Plans: undefined;
  }
}

export const meetupsFeature: AppFeature = {};
