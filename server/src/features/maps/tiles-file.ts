import { basename, dirname, resolve } from 'node:path';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../platform/context.ts';
import type { Exchange } from '../../platform/http/route.ts';
import { Refusal } from '../../platform/refusal.ts';

export function sendTilesFile({ settings }: Context, { reply }: Exchange): FastifyReply {
  if (!settings.MAP_TILES_FILE) throw new Refusal('not_found');
  const path = resolve(settings.MAP_TILES_FILE);
  return reply.sendFile(basename(path), dirname(path), { maxAge: '1d' });
}
