export { appendMessageWithAttachment } from './append-message.ts';
export { buildEventInviteJson, buildProposalJson, countIndependentReviews } from './card-json.ts';
export { selectOpenChat, selectOpenChats } from './open-chats.ts';
export { chatFeature } from './routes.ts';
export { setMessageHidden } from './set-message-hidden.ts';
