export { readPhotoFile } from './evidence.ts';
export { lockTarget } from './reports.ts';
export { safetyFeature } from './routes.ts';
export { selectCaseTarget, targetDefinitions } from './targets.ts';
