export { EventInviteCard } from './EventInviteCard';
export { meetupsFeature } from './feature';
export { FeedbackPrompts } from './FeedbackPrompts';
export { MeetupSuggestions } from './MeetupSuggestions';
export { PinnedMeetup } from './PinnedMeetup';
export { PlansButton } from './PlansButton';
export { ProposalCard } from './ProposalCard';
