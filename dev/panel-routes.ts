import { accounts } from '@expat/contract/accounts';
import { startSession } from '../server/src/features/accounts/index.ts';
import { found } from '../server/src/platform/refusal.ts';
import { createClient } from './client.ts';
import type { Environment } from './environment.ts';
import { callerAddresses, type DetectedCity, type PanelState } from './panel-state.ts';
import { demoAddress, panelCast } from './seed/cast.ts';

const deliveriesShown = 6;

/** The dev panel's side of the server. */
export function addPanelRoutes(environment: Environment): void {
  const { http, ctx } = environment.server;
  const addresses = panelCast.map(demoAddress);
  let detectedCity: DetectedCity = 'Shanghai';

  http.addHook('onRequest', (request, _reply, done) => {
    request.raw.headers['x-forwarded-for'] ??= callerAddresses[detectedCity];
    done();
  });

  http.get('/dev/panel', async (): Promise<PanelState> => ({
    now: environment.clock.now().toISOString(),
    deliveries: environment.deliveries.slice(-deliveriesShown).reverse(),
    detectedCity,
    accounts: await ctx.sql<PanelState['accounts']>`
      select address, display_name,
        case when role = 'editor' then 'editor' when is_expert then 'expert' else 'member' end as kind
      from users where address = any(${addresses}::text[])
      order by array_position(${addresses}::text[], address)`,
  }));

  http.post<{ Body: { city: DetectedCity } }>('/dev/city', ({ body }) => {
    detectedCity = body.city;
    return {};
  });

  http.post<{ Body: { minutes: number } }>('/dev/clock', async ({ body }) => {
    environment.clock.advance({ minutes: body.minutes });
    await environment.runJobs();
    return {};
  });

  http.post<{ Body: { address: string } }>('/dev/sessions', async ({ body }) => {
    const member = found(
      await ctx.sql<{ id: string }[]>`select id from users where address = ${body.address}`,
    );
    const token = await startSession(ctx, member.id);
    return { token, account: await createClient(environment.url, token).call(accounts.current, {}) };
  });
}
