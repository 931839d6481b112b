export { privacyFeature } from './feature';
export { useExportData } from './use-export-data';
