import { z } from 'zod';
import { endpoint, type FeatureContract } from './core/endpoint.ts';
import { id } from './core/fields.ts';

export const mediaLimits = {
  photoMegabytes: 30,
  photoMegapixels: 120,
  videoMegabytes: 500,
  videoSeconds: 180,
} as const;

export const uploadSizeLimits = {
  photo: { maxBytes: mediaLimits.photoMegabytes * 2 ** 20, errorCode: 'photo_too_large' },
  video: { maxBytes: mediaLimits.videoMegabytes * 2 ** 20, errorCode: 'video_too_large' },
} as const;

/** Rounded, because a recording that the camera stops at the limit runs a few frames over. */
export function isVideoTooLong(seconds: number): boolean {
  return Math.round(seconds) > mediaLimits.videoSeconds;
}

/** `placeholder` is a ThumbHash in Base64, to draw while the picture loads. */
export const photo = z.object({ id, width: z.int(), height: z.int(), placeholder: z.string() });
export type Photo = z.infer<typeof photo>;

export const video = z.object({ id, width: z.int(), height: z.int(), seconds: z.number() });
export type Video = z.infer<typeof video>;

/** `thumb` is for avatars and grids, `card` for the width of a screen, `full` for the viewer. */
export const photoSize = z.enum(['thumb', 'card', 'full']);
export type PhotoSize = z.infer<typeof photoSize>;

export const media = {
  uploadPhoto: endpoint({
    method: 'PUT',
    path: '/photos/:id',
    summary: 'Upload a photo. With a matchId, only that match can fetch it',
    access: 'account',
    body: 'stream',
    input: z.object({ id, matchId: id.optional() }),
    output: photo,
  }),
  photoFile: endpoint({
    method: 'GET',
    path: '/photos/:photoId/:size',
    summary: 'A photo, upright and without metadata',
    access: 'public',
    sendsFile: true,
    input: z.object({ photoId: id, size: photoSize }),
    output: z.unknown(),
  }),
  chatPhotoFile: endpoint({
    method: 'GET',
    path: '/matches/:matchId/photos/:photoId/:size',
    summary: 'A photo sent in an active match of the caller',
    access: 'member',
    sendsFile: true,
    input: z.object({ matchId: id, photoId: id, size: photoSize }),
    output: z.unknown(),
  }),
  uploadVideo: endpoint({
    method: 'PUT',
    path: '/videos/:id',
    summary: 'Upload a video',
    access: 'member',
    body: 'stream',
    input: z.object({ id }),
    output: video,
  }),
  videoFile: endpoint({
    method: 'GET',
    path: '/videos/:videoId/video.mp4',
    summary: 'A video without its location, whole or by byte range',
    access: 'public',
    sendsFile: true,
    input: z.object({
      videoId: id,
      /** The video's moderation case. Once an editor has hidden the content, the video is served only with it. */
      caseId: id.optional(),
    }),
    output: z.unknown(),
  }),
  renewUploads: endpoint({
    method: 'POST',
    path: '/uploads/renewals',
    summary: 'Find which of the caller’s uploads are stored, and postpone their clean-up',
    access: 'account',
    input: z.object({ ids: z.array(id).max(100) }),
    output: z.object({ storedIds: z.array(id) }),
  }),
};

export const mediaContract = {
  endpoints: media,
  errors: {
    photo_unreadable: 422,
    photo_too_large: 413,
    video_unreadable: 422,
    video_too_large: 413,
    video_too_long: 422,
  },
  events: {},
} satisfies FeatureContract;
export type MediaErrorCode = keyof typeof mediaContract.errors;
