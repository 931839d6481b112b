import { type AppFeature, screen } from '../../navigation';
import { EventEditorScreen } from './editor/EventEditorScreen';
import { EventsScreen } from './EventsScreen';
import { ManageEventsScreen } from './ManageEventsScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    EventEditor: { eventId?: string } | undefined;
    ManageEvents: undefined;
  }
}

export const eventsFeature: AppFeature = {
  tab: { name: 'Events', Screen: EventsScreen },
  screens: [
    screen('EventEditor', EventEditorScreen, 'event-editor/:eventId?'),
    screen('ManageEvents', ManageEventsScreen, 'manage-events'),
  ],
  errors,
};
