export { awardPoints, buildAwardStatement, moveReviewPoints, restorePoints, revokePoints } from './ledger.ts';
export { pointsFeature } from './routes.ts';
