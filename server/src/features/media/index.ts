export { attachMedia } from './attach.ts';
export { photoJson, photosJson } from './media-json.ts';
export { mediaFeature } from './routes.ts';
