export interface MediaRequest {
  source: 'camera' | 'library';
  kind: 'photo' | 'video';
  limit: number;
}

export interface PickedMedia {
  uri: string;
  width: number;
  height: number;
  byteCount?: number;
  /** The duration of a video. */
  seconds?: number;
}

export interface MediaPicker {
  /** Gives nothing when the member backs out. */
  pick(request: MediaRequest): Promise<PickedMedia[] | 'denied'>;
}
