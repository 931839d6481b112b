import type { ComponentType } from 'react';

export interface VideoViewProps {
  uri: string;
  /** An active view plays and shows the system's controls. An inactive one shows a still frame. */
  isActive: boolean;
  onError: () => void;
}

export interface VideoPlayback {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
}
