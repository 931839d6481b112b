import { meetups } from '@expat/contract/meetups';
import type { Feature } from '../../platform/feature.ts';
import { action, read } from '../../platform/http/route.ts';
import { selectAlternatives } from './alternatives.ts';
import { createProposal } from './create-proposal.ts';
import { inviteToEvent, selectEventInvite } from './event-invites.ts';
import { saveFeedback, selectPlans } from './plans.ts';
import { meetupNotificationsJob } from './scheduled-notifications.ts';
import { selectSuggestions } from './suggestions.ts';
import { answerProposal, cancelProposal } from './update-proposal.ts';

export const meetupsFeature: Feature = {
  routes: [
    action(meetups.createProposal, createProposal),
    action(meetups.answerProposal, answerProposal),
    action(meetups.cancelProposal, cancelProposal),
    read(meetups.listAlternatives, selectAlternatives),
    action(meetups.saveFeedback, saveFeedback),
    read(meetups.getSuggestions, selectSuggestions),
    read(meetups.listPlans, (ctx, _input, viewer) => selectPlans(ctx, viewer.id)),
    action(meetups.inviteToEvent, inviteToEvent),
    read(meetups.getEventInvite, selectEventInvite),
  ],
  jobs: [meetupNotificationsJob],
};
