export type VideoPlayback = object;
