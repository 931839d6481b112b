import closeWithGrace from 'close-with-grace';
import { loadConfiguration } from './configuration.ts';
import { withDatabase } from './src/platform/db/connection.ts';
import { developmentMark, hasMark } from './src/platform/db/marks.ts';
import { recordFault } from './src/platform/faults.ts';
import { createMetricsServer } from './src/platform/metrics.ts';
import { OperatorError, runCommand } from './src/platform/operator-error.ts';
import { prepareDatabase } from './src/prepare-database.ts';
import { createServer } from './src/server.ts';

const shutdownTimeoutMs = 20_000;

await runCommand(async () => {
  const { settings, ports } = await loadConfiguration(process.env);

  await prepareDatabase(settings.DATABASE_URL);
  if (await withDatabase(settings.DATABASE_URL, (sql) => hasMark(sql, developmentMark))) {
    throw new OperatorError(
      'DATABASE_URL names a database that `npm run dev` owns. Give the server one of its own.',
    );
  }

  const server = await createServer(settings, ports);
  // The library's own logging would print the message of an uncaught error, which can quote members' data.
  closeWithGrace({ delay: shutdownTimeoutMs, logger: false }, async ({ err: uncaughtError }) => {
    if (uncaughtError) recordFault(server.ctx, uncaughtError, 'uncaught exception');
    await server.close();
    await ports.errorReporter?.flush?.();
  });

  await server.ctx.jobs.startSchedules(server.jobs);
  if (settings.METRICS_PORT !== undefined) {
    const metricsServer = createMetricsServer(server.http);
    const metricsUrl = await metricsServer.listen({
      host: settings.METRICS_HOST,
      port: settings.METRICS_PORT,
    });
    server.ctx.log.info({ metricsUrl }, 'metrics enabled');
  }
  await server.http.listen({ host: settings.HOST, port: settings.PORT });
});
