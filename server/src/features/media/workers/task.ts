import type { MediaErrorCode } from '@expat/contract/media';

export interface MediaTask {
  inputPath: string;
  outputDirectory: string;
}

export interface MediaMetadata {
  width: number;
  height: number;
  placeholder: string | null;
  seconds: number | null;
}

/** An error code is returned instead of thrown, because error subclasses do not cross a thread boundary. */
export type MediaTaskResult = MediaMetadata | { errorCode: MediaErrorCode };
