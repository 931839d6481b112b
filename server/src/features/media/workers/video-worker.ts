import { join } from 'node:path';
import { isVideoTooLong, uploadSizeLimits } from '@expat/contract/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { videoFileName } from '../paths.ts';
import { isContainerTruncated } from './container.ts';
import type { MediaTask, MediaTaskResult } from './task.ts';

const maxEdgePixels = 16_384;
const bufferBytes = 2 ** 20;
const maxOutputBytes = uploadSizeLimits.video.maxBytes * 1.1;

// Its warnings about corrupt uploads would be unstructured lines in the server's log.
Logging.level = LogLevel.Silent;

/** Copies the primary video and audio tracks into a new MP4. Tags and timed-metadata tracks are dropped. */
async function remuxVideo(input: Input, outputPath: string): Promise<MediaTaskResult> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) return { errorCode: 'video_unreadable' };

  const width = Math.round(await track.getDisplayWidth());
  const height = Math.round(await track.getDisplayHeight());
  if (![width, height].every((edge) => edge >= 1 && edge <= maxEdgePixels))
    return { errorCode: 'video_unreadable' };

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
  });
  if (seconds <= 0 || !conversion.utilizedTracks.includes(track)) {
    await output.cancel();
    return { errorCode: 'video_unreadable' };
  }
  // A corrupt index can reference the same samples repeatedly. Cancelling makes `execute` reject.
  output.target.on('write', ({ end }) => {
    if (end > maxOutputBytes) void conversion.cancel();
  });
  await conversion.execute();

  return { width, height, placeholder: null, seconds: Math.round(seconds * 1000) / 1000 };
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
