export { awardPoints, buildAwardStatement, moveReviewPoints, restorePoints, revokePoints } from './ledger.ts';
export { rebuildRankCheckpoints } from './rank-checkpoints.ts';
export { pointsFeature } from './routes.ts';
