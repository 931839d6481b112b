import { type AppFeature, screen } from '../../navigation';
import { InviteToEventScreen } from './InviteToEventScreen';
import { MeetupScreen } from './MeetupScreen';
import { NextUpStrip } from './NextUpStrip';
import { PlansScreen } from './PlansScreen';
import { ProposeMeetupScreen } from './ProposeMeetupScreen';
import { errors } from './strings';

declare module '../../navigation/routes' {
  interface Routes {
    /** `replacesId` is a received proposal, which is declined once this one is sent. */
    ProposeMeetup: { matchId?: string; venueId?: string; at?: string; replacesId?: string } | undefined;
    InviteToEvent: { matchId?: string; eventId?: string } | undefined;
    Meetup: { proposalId: string };
    Plans: undefined;
  }
}

export const meetupsFeature: AppFeature = {
  screens: [
    screen('ProposeMeetup', ProposeMeetupScreen, 'propose'),
    screen('InviteToEvent', InviteToEventScreen, 'invite'),
    screen('Meetup', MeetupScreen, 'meetups/:proposalId'),
    screen('Plans', PlansScreen, 'plans'),
  ],
  AboveTabs: NextUpStrip,
  errors,
};
