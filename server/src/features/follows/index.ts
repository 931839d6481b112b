export { removeFollowsBetween } from './follow.ts';
export { buildExpertsJson, isFollowedBy, selectFollowerCount, selectIfMemberVisible } from './queries.ts';
export { followsFeature } from './routes.ts';
