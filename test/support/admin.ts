import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs `npm run admin` on the world's database. Rejects with `code` and `stderr` if the command fails. */
export function runAdminCommand(world, ...args) {
  return promisify(execFile)(process.execPath, ['server/admin.ts', ...args], {
    env: {
      ...process.env,
      DATABASE_URL: world.ctx.settings.DATABASE_URL,
      NODE_COMPILE_CACHE: 'build/node-cache',
    },
  });
}
