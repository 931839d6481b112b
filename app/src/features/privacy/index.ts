export { privacyFeature } from './feature';
export { ExportDataRow } from './ExportDataRow';
