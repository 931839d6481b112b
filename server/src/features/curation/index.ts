export { updateCityReferences } from './city-references.ts';
export { curationFeature } from './routes.ts';
