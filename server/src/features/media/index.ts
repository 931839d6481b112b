export { attachMedia } from './attach.ts';
export { deleteHolderMedia, deleteMemberMedia } from './deletion.ts';
export { buildVideoJson, photoJson, photosJson } from './media-json.ts';
export { mediaFeature } from './routes.ts';
export { getMediaDirectory, getPhotoFileName } from './paths.ts';
