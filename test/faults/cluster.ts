import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { anyOf, benchId, seedAccounts } from '../../bench/population.ts';
import { startServerProcess } from '../../bench/server-process.ts';
import { tokenOf } from '../../bench/stage.ts';
import { createClient } from '../../dev/client.ts';
import { createThrowAwayDatabase } from '../../dev/databases.ts';
import { startWechatPaySimulator } from '../../dev/server/wechat-pay/simulator.ts';
import { connect } from '../../server/src/platform/db/connection.ts';

const memberCount = 400;
const retryDelayMs = 100;

export const pickRandom = (items) => items[anyOf(items.length) - 1];

// fetch rejects with a TypeError when the connection fails.
const isTransientError = (error) => error instanceof TypeError || error.code === 'unavailable';

/** Starts two production server processes on one new database, with the WeChat Pay simulator as their provider. */
export async function startCluster() {
  const database = await createThrowAwayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'expat-social-media-'));
  const sql = connect(database.url, 1);
  await seedAccounts(sql, { members: memberCount });

  const clock = { now: () => new Date() };
  const startedProcesses = [];
  const getServerUrl = () => pickRandom(runningProcesses).url;
  const simulator = await startWechatPaySimulator({ clock, getServerUrl });

  async function startProcess() {
    const serverProcess = await startServerProcess(database.url, mediaDirectory, simulator.settings);
    startedProcesses.push(serverProcess);
    return serverProcess;
  }
  const runningProcesses = await Promise.all([startProcess(), startProcess()]);

  /** Retries with the same input on a random process, as the app's outbox does. */
  async function callWithRetries(token, endpoint, input) {
    for (;;) {
      try {
        return await createClient(getServerUrl(), token).call(endpoint, input);
      } catch (error) {
        if (!isTransientError(error)) throw error;
        await sleep(retryDelayMs);
      }
    }
  }

  return {
    sql,
    clock,
    databaseUrl: database.url,
    standIns: { wechatPay: { simulator } },
    members: Array.from({ length: memberCount }, (_, index) => ({
      id: benchId('member', index + 1),
      call: (endpoint, input) => callWithRetries(tokenOf(index + 1), endpoint, input),
    })),
    getLogLines: () => startedProcesses.flatMap(({ logLines }) => logLines),

    async killAndRestartProcess(processIndex) {
      await runningProcesses[processIndex].stop('SIGKILL');
      runningProcesses[processIndex] = await startProcess();
    },

    async terminateDatabaseConnections() {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;
    },

    async close() {
      await Promise.all(runningProcesses.map((serverProcess) => serverProcess.stop()));
      await Promise.all([simulator.close(), sql.end()]);
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
