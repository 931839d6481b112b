import closeWithGrace from 'close-with-grace';
import { createSmtpSender, smtpSettings } from './adapters/smtp.ts';
import { withDatabase } from './src/platform/db/connection.ts';
import { developmentMark, hasMark } from './src/platform/db/marks.ts';
import { readSettings } from './src/platform/environment.ts';
import { OperatorError, runCommand } from './src/platform/operator-error.ts';
import { prepareDatabase } from './src/prepare-database.ts';
import { createServer } from './src/server.ts';
import { serverSettings } from './src/settings.ts';

await runCommand(async () => {
  const settings = readSettings(serverSettings.and(smtpSettings), process.env);

  await prepareDatabase(settings.DATABASE_URL);
  if (await withDatabase(settings.DATABASE_URL, (sql) => hasMark(sql, developmentMark))) {
    throw new OperatorError(
      'DATABASE_URL names a database that `npm run dev` owns. Give the server one of its own.',
    );
  }

  const server = await createServer(settings, {
    clock: { now: () => new Date() },
    mail: createSmtpSender(settings),
  });
  closeWithGrace({ delay: 20_000, logger: server.ctx.log }, () => server.close());
  await server.http.listen({ host: settings.HOST, port: settings.PORT });
});
