export { cancelProposalsBetween, moveProposalsToVenue } from './bulk-updates.ts';
export { meetupsFeature } from './routes.ts';
