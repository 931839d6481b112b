import { join } from 'node:path';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { configuredDatabaseUrl, databaseName, siblingUrl } from '../server/src/platform/db/address.ts';
import { runCommand } from '../server/src/platform/operator-error.ts';
import { claimDevelopmentDatabase } from './databases.ts';
import { startEnvironment } from './environment.ts';
import { startPreview } from './preview.ts';
import { seedDemoOnce } from './seed/index.ts';

const { values: flags } = parseArgs({ options: { empty: { type: 'boolean' } } });

await runCommand(async () => {
  const configuredUrl = configuredDatabaseUrl();
  const url = flags.empty ? siblingUrl(configuredUrl, `${databaseName(configuredUrl)}_empty`) : configuredUrl;
  await claimDevelopmentDatabase(url);

  const environment = await startEnvironment({
    settings: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: url,
      MEDIA_DIR: join(import.meta.dirname, '../.data', databaseName(url)),
    },
  });
  if (!flags.empty) await seedDemoOnce(environment);
  await environment.server.ctx.jobs.startSchedules(environment.server.jobs);
  const preview = await startPreview(environment.url, Number(process.env.PREVIEW_PORT || 5173));

  closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await preview.close();
    await environment.close();
  });
  console.log(`\n  App       ${preview.url}\n  Server    ${environment.url}\n  Database  ${url}\n`);
});
