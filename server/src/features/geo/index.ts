export { cityJson, citySummaryJson } from './city-json.ts';
export { type CityLocator, createCityLocator, isWithinCity } from './city-locator.ts';
export { buildDistanceSql, metresPerDegree, roundPosition } from './distance-sql.ts';
export { cityDataUrl, loadCities } from './load-cities.ts';
export { geoFeature } from './routes.ts';
