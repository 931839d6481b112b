export { attachMedia } from './attach.ts';
export { deleteHolderMedia, deleteMemberMedia } from './deletion.ts';
export { buildVideoJson, photoJson } from './media-json.ts';
export { mediaFeature } from './routes.ts';
export { getPhotoFileName } from './paths.ts';
export { findCaseMediaDirectory, setMediaWithheld } from './withhold.ts';
