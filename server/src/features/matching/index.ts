export { endMatchBetween } from './end-match.ts';
export { buildMatchKind, isMatchBetween } from './match-json.ts';
export { matchingFeature } from './routes.ts';
