export { followsFeature } from './feature';
export { FollowButton } from './FollowButton';
export { SuggestedExperts } from './SuggestedExperts';
