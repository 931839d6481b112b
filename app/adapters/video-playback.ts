import type { VideoPlayback } from '../src/ports/video-playback';

export const videoPlayback: VideoPlayback = {};
