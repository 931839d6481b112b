export { cityJson, citySummaryJson } from './city-json.ts';
export { loadCities } from './load-cities.ts';
export { geoFeature } from './routes.ts';
