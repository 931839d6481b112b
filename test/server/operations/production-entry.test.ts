import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accounts } from '@expat/contract/accounts';
import { service } from '@expat/contract/service';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startServerProcess } from '../../../bench/server-process.ts';
import { createClient } from '../../../dev/client.ts';
import { createThrowAwayDatabase } from '../../../dev/databases.ts';
import { connect } from '../../../server/src/platform/db/connection.ts';
import { startHttpStub } from '../../support/http-stub.ts';

const signInInput = { address: 'private@test.example', code: '987654' };
let database, mediaDirectory, sql;

beforeAll(async () => {
  database = await createThrowAwayDatabase(process.env.TEMPLATE_DATABASE_URL);
  mediaDirectory = await mkdtemp(join(tmpdir(), 'expat-social-media-'));
  sql = connect(database.url);
});

afterAll(async () => {
  await sql.end();
  await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
});

describe('with METRICS_PORT set', () => {
  let server;
  beforeAll(async () => {
    server = await startServerProcess(database.url, mediaDirectory, { METRICS_PORT: '0' });
  });
  afterAll(() => server.stop());

  test('the metrics port counts requests by route', async () => {
    const { metricsUrl } = JSON.parse(server.logLines.find((line) => line.includes('metricsUrl')));

    await createClient(server.url).call(service.ready, {});

    const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1',
    );
  });

  test('the public port serves no metrics', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const server = await startServerProcess(database.url, mediaDirectory);
  const client = createClient(server.url);
  const countBlockedStatements = async () =>
    (await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
      .length;
  const isAcceptingRequests = () =>
    client.send(service.health, {}).then(
      ({ ok }) => ok,
      () => false,
    );
  let response, exitCode;

  await sql.begin(async (tx) => {
    await tx`lock table codes`;
    response = client.send(accounts.signIn, signInInput);
    await expect.poll(countBlockedStatements).toBeGreaterThan(0);
    exitCode = server.stop('SIGTERM').then(server.getExitCode);
    await expect.poll(isAcceptingRequests).toBe(false);
  });

  expect(await (await response).json()).toMatchObject({ error: { code: 'wrong_code' } });
  expect(await exitCode).toBe(0);
});

test('an internal error reaches Sentry and the log without the request data or the error message', async () => {
  const sentry = await startHttpStub(() => ({}));
  const server = await startServerProcess(database.url, mediaDirectory, {
    SENTRY_DSN: `http://key@127.0.0.1:${sentry.port}/7`,
  });
  await sql`
    create function raise_error() returns trigger language plpgsql as 'begin raise ''private message text''; end';
    create trigger raise_error before insert on wrong_code_tries execute function raise_error()`.simple();
  onTestFinished(() => sql`drop function raise_error cascade`);

  const response = await createClient(server.url, 'private-token').send(accounts.signIn, signInInput);
  await server.stop();

  const envelopes = sentry.requests.map(({ body }) => body).join('\n');
  expect(response.status).toBe(500);
  for (const output of [envelopes, server.logLines.join('\n')]) {
    expect(output).toContain('P0001');
    expect(output).toContain(`POST ${accounts.signIn.path}`);
    expect(output).not.toMatch(/private[@ -]|\b987654\b/);
  }
});
