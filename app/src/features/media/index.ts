export { mediaFeature } from './feature';
export { PhotoGrid } from './PhotoGrid';
export { PhotosField } from './PhotosField';
export { PhotoViewer } from './PhotoViewer';
export { usePickMedia } from './use-pick-media';
export { VideoPlayer } from './VideoPlayer';
