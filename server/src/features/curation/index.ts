export { updateCityReferences } from './city-references.ts';
export { isAwaitingVerification } from './queries.ts';
export { curationFeature } from './routes.ts';
