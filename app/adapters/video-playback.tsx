import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayback, VideoViewProps } from '../src/ports/video-playback';

// A paused player in the feed would otherwise download up to 50 seconds of a video that nobody watches.
const bufferConfig = {
  minBufferMs: 5000,
  maxBufferMs: 5000,
  bufferForPlaybackMs: 1000,
  bufferForPlaybackAfterRebufferMs: 2500,
};

function VideoView({ uri, isActive, onError }: VideoViewProps): ReactNode {
  return (
    <Video
      source={{ uri, bufferConfig }}
      // In seconds, for iOS. 0 lets AVPlayer choose.
      preferredForwardBufferDuration={isActive ? 0 : 1}
      paused={!isActive}
      controls={isActive}
      resizeMode="contain"
      // A still frame must not interrupt another app's audio.
      ignoreSilentSwitch={isActive ? 'ignore' : 'inherit'}
      disableFocus={!isActive}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const videoPlayback: VideoPlayback = { VideoView };
