// Run by the `endpoints` benchmark. Walks the whole API on the database in DATABASE_URL, with the stand-ins, and
// prints one JSON object: the median server time in ms of each endpoint, and the time of each scheduled job.
import { subscribe } from 'node:diagnostics_channel';
import { accounts } from '@expat/contract/accounts';
import { endpoints } from '@expat/contract/api';
import { percentile } from '../../bench/load.ts';
import { createApiFixture } from './api-fixture.ts';
import { walkEndpoints } from './valid-input.ts';
import { startWorld } from './world.ts';

const roundCount = 4;
const samples = [];

subscribe('tracing:fastify.request.handler:start', ({ reply, route }) => {
  reply.raw.once('finish', () => samples.push({ ...route, status: reply.statusCode, ms: reply.elapsedTime }));
});

/** Endpoints that remove data or access run after those that need it. */
function getPhase({ name, endpoint }) {
  if (/signOut|setSuspension|hideContent/.test(name)) return 4;
  if (
    /lockMember|deletePost|endMatch|mergeVenue|setVenueClosed|cancelEvent|setStatus|setExpertBadge/.test(name)
  )
    return 3;
  if (endpoint.method === 'DELETE' || name.includes('cancel')) return 2;
  return endpoint.method === 'GET' ? 0 : 1;
}

async function walkApi(world) {
  // The fixture's members have fixed addresses.
  await world.sql`update users set address = id || '@test.example' where address like '%-private@test.example'`;
  await world.sql`truncate codes, wrong_code_tries, rate_limits`;
  const { alice, bob, editor, pastEvent, getIds } = await createApiFixture({
    ...world,
    runJobs: () => undefined,
  });
  await world.guest.call(accounts.requestCode, { address: editor.address });
  const fieldOverrides = {
    'accounts.signIn': { address: editor.address, code: world.lastCode(editor.address) },
    'matching.getMetTonight': { eventId: pastEvent.id },
    'tickets.grantTicket': { memberId: editor.id },
    'wallet.rejectWithdrawal': { withdrawalId: bob.ids.withdrawalId },
  };
  for (const entry of endpoints.toSorted((a, b) => getPhase(a) - getPhase(b))) {
    const fields = { ...getIds(alice), ...fieldOverrides[entry.name] };
    for (const caller of [alice, bob, editor]) {
      const responses = await walkEndpoints(world, caller, [entry], fields);
      if (responses.some(({ status }) => status < 300)) break;
    }
  }
}

/** An endpoint that never succeeded is listed with the time of its refusal, and marked. */
function summarizeEndpoint({ name, endpoint }) {
  const responses = samples.filter(({ method, url }) => method === endpoint.method && url === endpoint.path);
  const successes = responses.filter(({ status }) => status < 300);
  const [label, timed] = successes.length > 0 ? [name, successes] : [`${name} (refused)`, responses];
  return [
    label,
    percentile(
      timed.map(({ ms }) => ms),
      0.5,
    ),
  ];
}

const world = await startWorld({
  settings: { DATABASE_URL: process.env.DATABASE_URL, DATABASE_POOL_SIZE: '2' },
});
try {
  for (let round = 0; round < roundCount; round++) await walkApi(world);
  const figures = endpoints.map(summarizeEndpoint);
  for (const job of world.server.jobs.filter(({ cron }) => cron)) {
    const startedAt = performance.now();
    await job.run(world.ctx);
    figures.push([`job ${job.name}`, performance.now() - startedAt]);
  }
  console.log(JSON.stringify(Object.fromEntries(figures)));
} finally {
  await world.close();
}
