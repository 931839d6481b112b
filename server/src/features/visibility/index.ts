export { deleteHiddenText, isHiddenText, recordHiddenText } from './hidden-texts.ts';
export { type Audience, canReach, isReachableMember, isUnblockedFor, visibleTo } from './predicates.ts';
