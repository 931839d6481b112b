import { media, type Photo, type Video } from '@expat/contract/media';
import type { FastifyReply } from 'fastify';
import { fetchJson } from '../../platform/db/json.ts';
import type { Feature } from '../../platform/feature.ts';
import { action, open } from '../../platform/http/route.ts';
import { assertActiveMatch, assertChatPhotoAccess } from './chat-access.ts';
import { deleteUnattachedMediaJob } from './deletion.ts';
import { buildVideoJson, photoJson } from './media-json.ts';
import { getMediaDirectory, getPhotoFileName, videoFileName } from './paths.ts';
import { renewUploads, storeUpload } from './upload.ts';
import { findCaseMediaDirectory } from './withhold.ts';

function sendPublicFile(reply: FastifyReply, directory: string, fileName: string): FastifyReply {
  return reply.sendFile(fileName, directory, { maxAge: '365d', immutable: true });
}

export const mediaFeature: Feature = {
  routes: [
    action(media.uploadPhoto, async (ctx, { id, matchId = null }, actor, { request }) => {
      const { sql } = ctx;
      if (matchId) await assertActiveMatch(sql, matchId, actor.id);
      await storeUpload(ctx, { id, matchId, kind: 'photo', ownerId: actor.id }, request.raw);
      return fetchJson<Photo>(sql, sql`select ${photoJson(sql, 'm.id')} from media m where m.id = ${id}`);
    }),
    action(media.uploadVideo, async (ctx, { id }, actor, { request }) => {
      const { sql } = ctx;
      await storeUpload(ctx, { id, matchId: null, kind: 'video', ownerId: actor.id }, request.raw);
      return fetchJson<Video>(
        sql,
        sql`select ${buildVideoJson(sql, 'm.id')} from media m where m.id = ${id}`,
      );
    }),
    action(media.renewUploads, async (ctx, { ids }, actor) => ({
      storedIds: await renewUploads(ctx, actor.id, ids),
    })),

    open(media.photoFile, ({ settings }, { photoId, size }, { reply }) =>
      sendPublicFile(
        reply,
        getMediaDirectory(settings, { id: photoId, matchId: null }),
        getPhotoFileName(size),
      ),
    ),
    open(media.videoFile, async ({ settings }, { videoId, caseId }, { reply }) => {
      const key = { id: videoId, matchId: null };
      const directory = caseId
        ? await findCaseMediaDirectory(settings, key, caseId)
        : getMediaDirectory(settings, key);
      return sendPublicFile(reply, directory, videoFileName);
    }),
    action(media.chatPhotoFile, async ({ sql, settings }, input, actor, { reply }) => {
      await assertChatPhotoAccess(sql, input, actor.id);
      const directory = getMediaDirectory(settings, { id: input.photoId, matchId: input.matchId });
      reply.header('cache-control', 'private, no-store');
      return reply.sendFile(getPhotoFileName(input.size), directory, { cacheControl: false });
    }),
  ],
  jobs: [deleteUnattachedMediaJob],
};
