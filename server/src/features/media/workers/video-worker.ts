import { join } from 'node:path';
import { isVideoTooLong } from '@expat/contract/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { videoFileName } from '../paths.ts';
import { isContainerTruncated } from './container.ts';
import type { MediaTask, MediaTaskResult } from './task.ts';

const bufferBytes = 2 ** 20;

/** Copies the primary video and audio tracks into a new MP4. Tags and timed-metadata tracks are dropped. */
async function remuxVideo(input: Input, outputPath: string): Promise<MediaTaskResult> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return { errorCode: 'video_unreadable' };

  // Computed from the samples, because the duration in the header can be wrong.
  const seconds = await input.computeDuration();
  if (isVideoTooLong(seconds)) return { errorCode: 'video_too_long' };

  const output = new Output({
    // Writes the index before the samples without buffering them, so playback starts after one request.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(outputPath, { chunkSize: bufferBytes }),
  });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  if (seconds <= 0 || !conversion.utilizedTracks.includes(track)) {
    await output.cancel();
    return { errorCode: 'video_unreadable' };
  }
  await conversion.execute();

  return {
    width: Math.round(await track.getDisplayWidth()),
    height: Math.round(await track.getDisplayHeight()),
    placeholder: null,
    seconds: Math.round(seconds * 1000) / 1000,
  };
}

export default async function convertVideo({
  inputPath,
  outputDirectory,
}: MediaTask): Promise<MediaTaskResult> {
  if (await isContainerTruncated(inputPath)) return { errorCode: 'video_unreadable' };

  const input = new Input({
    source: new FilePathSource(inputPath, { maxCacheSize: bufferBytes }),
    formats: [MP4, QTFF],
  });
  try {
    return await remuxVideo(input, join(outputDirectory, videoFileName));
  } catch (error) {
    // A system error such as ENOSPC is the server's fault and must stay retryable.
    if (error instanceof Error && 'syscall' in error) throw error;
    return { errorCode: 'video_unreadable' };
  } finally {
    input.dispose();
  }
}
