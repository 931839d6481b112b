import { readSettings } from '../server/src/platform/environment.ts';
import type { Ports } from '../server/src/ports/index.ts';
import { createServer, type Server } from '../server/src/server.ts';
import { serverSettings, type Settings } from '../server/src/settings.ts';
import { addPanelRoutes } from './panel-routes.ts';
import { createMovableClock, type MovableClock } from './server/clock.ts';
import { startMail } from './server/mail.ts';
import { startPush } from './server/push.ts';
import { startSms } from './server/sms.ts';
import type { Delivery, Surroundings } from './server/stand-in.ts';
import { startTranslator } from './server/translator.ts';
import { startWechatPay } from './server/wechat-pay/index.ts';

interface StandIns {
  mail: Awaited<ReturnType<typeof startMail>>;
  sms: ReturnType<typeof startSms>;
  push: ReturnType<typeof startPush>;
  wechatPay: Awaited<ReturnType<typeof startWechatPay>>;
  translator: Awaited<ReturnType<typeof startTranslator>>;
}

export interface Environment {
  url: string;
  server: Server;
  clock: MovableClock;
  deliveries: Delivery[];
  standIns: StandIns;
  /** Runs each scheduled job now, then every queued job that is ready. */
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

interface EnvironmentOptions {
  settings: { DATABASE_URL: string; MEDIA_DIR: string } & Partial<Record<keyof Settings, string>>;
  ports?: Partial<Ports>;
}

const developmentSecret = 'only-for-development-0123456789-abcdef';

/** The real server on loopback, with a stand-in for each outside service. People and tests share it. */
export async function startEnvironment(options: EnvironmentOptions): Promise<Environment> {
  const surroundings: Surroundings = {
    clock: createMovableClock(),
    deliveries: [],
    serverUrl: () => environment.url,
  };
  const { clock, deliveries } = surroundings;
  const standIns = {
    mail: await startMail(surroundings),
    sms: startSms(surroundings),
    push: startPush(surroundings),
    wechatPay: await startWechatPay(surroundings),
    translator: await startTranslator(surroundings),
  };

  const settings = readSettings(serverSettings, {
    ...options.settings,
    TOKEN_SECRET: developmentSecret,
    TRUSTED_PROXIES: '127.0.0.1,::1',
  });
  const server = await createServer(settings, {
    clock,
    ...standIns.mail.ports,
    ...standIns.sms.ports,
    ...standIns.push.ports,
    ...standIns.wechatPay.ports,
    ...standIns.translator.ports,
    ...options.ports,
  });

  const environment: Environment = {
    url: '',
    server,
    clock,
    deliveries,
    standIns,
    async runJobs() {
      for (const job of server.jobs) if (job.cron) await job.run(server.ctx, undefined as never);
      await server.ctx.jobs.drain();
    },
    async close() {
      await server.close();
      for (const standIn of Object.values(standIns)) await standIn.close?.();
    },
  };

  for (const standIn of Object.values(standIns)) standIn.attach?.(server);
  addPanelRoutes(environment);
  environment.url = await server.http.listen({ host: '127.0.0.1', port: settings.PORT });
  return environment;
}
