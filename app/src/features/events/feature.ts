import type { AppFeature } from '../../navigation';

declare module '../../navigation/routes' {
  interface Routes {
    Event: { eventId: string };
    EventEditor: { eventId?: string } | undefined;
    ManageEvents: undefined;
  }
}

export const eventsFeature: AppFeature = {};
