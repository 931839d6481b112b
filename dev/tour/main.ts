import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { Option, program } from 'commander';
import { runCommand } from '../../server/src/platform/operator-error.ts';
import { chromiumOptions } from '../chromium.ts';
import { createThrowAwayDatabase } from '../databases.ts';
import { startEnvironment } from '../environment.ts';
import { buildPreview } from '../preview.ts';
import { listScreenPaths } from '../screen-paths.ts';
import { seedDemoOnce } from '../seed/index.ts';
import { captureScreens } from './capture.ts';
import { scenarios } from './scenarios.ts';

const outputDirectory = join(import.meta.dirname, '../../build/tour');

const options = program
  .name('npm run tour --')
  .description('Writes screenshots of every screen to build/tour, and exits with 1 if it finds a defect.')
  .option('--screens <names...>', 'only these screens, by route name')
  .addOption(
    new Option('--scenarios <names...>', 'only these scenarios').choices(scenarios.map(({ name }) => name)),
  )
  .parse()
  .opts<{ screens?: string[]; scenarios?: string[] }>();

await runCommand(async () => {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  await using resources = new AsyncDisposableStack();
  const database = await createThrowAwayDatabase();
  resources.defer(() => database.drop());
  const environment = await startEnvironment({
    settings: {
      DATABASE_URL: database.url,
      MEDIA_DIR: join(outputDirectory, 'media'),
      PORT: '0',
      LOG_LEVEL: 'error',
    },
  });
  resources.defer(() => environment.close());
  const browser = resources.use(await chromium.launch(chromiumOptions()));
  await Promise.all([seedDemoOnce(environment), buildPreview()]);

  const allScreens = await listScreenPaths(environment.server.ctx.sql);
  let defectCount = 0;
  for (const scenario of scenarios.filter(({ name }) => options.scenarios?.includes(name) ?? true)) {
    const screens = scenario
      .selectScreens(allScreens)
      .filter(({ name }) => options.screens?.includes(name) ?? true);
    await scenario.prepareData?.(environment.server.ctx.sql);
    const defectsByLocale = await Promise.all(
      (['en', 'zh'] as const).map((locale) =>
        captureScreens({ browser, environment, scenario, screens, locale, outputDirectory }),
      ),
    );

    console.log(`${scenario.name}: ${screens.length} screens`);
    for (const defect of defectsByLocale.flat()) console.error(`  ${defect}`);
    defectCount += defectsByLocale.flat().length;
  }

  console.log(`${defectCount} defects. The screenshots are in build/tour.`);
  process.exitCode = defectCount > 0 ? 1 : 0;
});
