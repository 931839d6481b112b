import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient } from '../../dev/client.ts';
import { startEnvironment } from '../../dev/environment.ts';
import { demoCities } from '../../dev/seed/cast.ts';
import { startSession } from '../../server/src/features/accounts/index.ts';
import { createServer } from '../../server/src/server.ts';
import { acquireDatabase } from './database-pool.ts';
import { openSocket } from './socket.ts';

export const cities = { ...demoCities, london: 2643743 };

/** The real server with its stand-ins, on an empty database and its own media directory. */
export async function startWorld({ settings = {}, ports = {} } = {}) {
  const database = await acquireDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'expat-social-media-'));
  const environment = await startEnvironment({
    settings: { DATABASE_URL: database.url, MEDIA_DIR: mediaDir, PORT: '0', LOG_LEVEL: 'error', ...settings },
    // The log leaves messages out, and a failing test needs them.
    ports: { errorReporter: { report: (error, during) => console.error(during, error) }, ...ports },
  });
  const { ctx } = environment.server;
  const otherServers = [];

  function caller(token, url = environment.url) {
    return {
      token,
      ...createClient(url, token),
      openSocket: () => openSocket(url, token),
      /** The same caller, on another server. */
      via: (otherUrl) => caller(token, otherUrl),
    };
  }

  /** A signed-in member with a profile. `columns` override those of `users`. */
  async function member(columns = {}) {
    const id = randomUUID();
    const row = {
      id,
      address: `${id}@test.example`,
      displayName: `Member ${id.slice(0, 8)}`,
      birthYear: 1994,
      homeCityId: cities.shanghai,
      nationality: 'GB',
      interests: ['coffee', 'hiking', 'film'],
      createdAt: ctx.clock.now(),
      lastActiveAt: ctx.clock.now(),
      ...columns,
    };
    await ctx.sql`insert into users ${ctx.sql(row)}`;
    return { ...row, ...caller(await startSession(ctx, row.id)) };
  }

  return {
    ...environment,
    ctx,
    sql: ctx.sql,
    mediaDir,
    guest: caller(),
    caller,
    member,
    editor: (columns) => member({ role: 'editor', ...columns }),
    lastCode: (address) => environment.deliveries.findLast(({ to, code }) => to === address && code)?.code,

    /** Another server on the same database, sharing nothing else but the stand-ins. Gives its address. */
    async startAnotherServer() {
      const server = await createServer(ctx.settings, ctx);
      otherServers.push(server);
      return server.http.listen({ host: '127.0.0.1', port: 0 });
    },

    async close() {
      await Promise.all(otherServers.map((server) => server.close()));
      await environment.close();
      await Promise.all([database.release(), rm(mediaDir, { recursive: true })]);
    },
  };
}
