export { exportVenues } from './export-venues.ts';
export { formatSummary } from './import-summary.ts';
export { importVenues } from './import-venues.ts';
