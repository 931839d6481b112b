export { DeleteAccountScreen } from './DeleteAccountScreen';
export { privacyFeature } from './feature';
export { ExportDataRow } from './ExportDataRow';
