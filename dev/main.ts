import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { program } from 'commander';
import { configuredDatabaseUrl, databaseName, siblingUrl } from '../server/src/platform/db/address.ts';
import { runCommand } from '../server/src/platform/operator-error.ts';
import { claimDevelopmentDatabase } from './databases.ts';
import { startEnvironment } from './environment.ts';
import { startPreview } from './preview.ts';
import { seedDemoOnce } from './seed/index.ts';

const options = program
  .name('npm run dev --')
  .description('Starts the server, the fake providers and the browser preview of the app.')
  .option('--empty', 'use a second database that has no demo data')
  .parse()
  .opts<{ empty?: boolean }>();

await runCommand(async () => {
  const configuredUrl = configuredDatabaseUrl();
  const url = options.empty
    ? siblingUrl(configuredUrl, `${databaseName(configuredUrl)}_empty`)
    : configuredUrl;
  await claimDevelopmentDatabase(url);

  const environment = await startEnvironment({
    settings: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: url,
      MEDIA_DIR: join(import.meta.dirname, '../.data', databaseName(url)),
    },
  });
  if (!options.empty) await seedDemoOnce(environment);
  await environment.server.ctx.jobs.startSchedules(environment.server.jobs);
  const preview = await startPreview(environment.url, Number(process.env.PREVIEW_PORT || 5173));

  closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await preview.close();
    await environment.close();
  });
  console.log(`\n  App       ${preview.url}\n  Server    ${environment.url}\n  Database  ${url}\n`);
  if (options.empty) {
    console.log(`  Admin commands on this database:\n  DATABASE_URL='${url}' npm run admin -- --help\n`);
  }
});
