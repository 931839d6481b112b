import { DateTime, type DurationLikeObject } from 'luxon';
import { startSession } from '../../server/src/features/accounts/index.ts';
import { found } from '../../server/src/platform/refusal.ts';
import { type Client, createClient } from '../client.ts';
import type { Environment } from '../environment.ts';
import { cast, type CastName, demoAddress } from './cast.ts';

export interface DemoMember extends Client {
  id: string;
}

/** What each part of the demo is made with. It goes through the real API, so it obeys every rule. */
export interface Demo {
  environment: Environment;
  members: Record<CastName, DemoMember>;
  /** Sets the server's clock to that long before the present, for whatever is made next. */
  goBack(by: DurationLikeObject): void;
}

async function createAccount({ server, url }: Environment, name: CastName): Promise<DemoMember> {
  const role = cast[name];
  const badge = 'badge' in role ? role.badge : undefined;
  const { id } = found(
    await server.ctx.sql<{ id: string }[]>`
      insert into users ${server.ctx.sql({
        address: demoAddress(name),
        locale: role.locale,
        role: badge === 'editor' ? 'editor' : 'member',
        isExpert: badge === 'expert',
        createdAt: DateTime.now().minus({ days: 80 }).toJSDate(),
        lastActiveAt: new Date(),
      })} returning id`,
  );
  return { id, ...createClient(url, await startSession(server.ctx, id)) };
}

export async function createDemo(environment: Environment): Promise<Demo> {
  const names = Object.keys(cast) as CastName[];
  const members = await Promise.all(
    names.map(async (name) => [name, await createAccount(environment, name)]),
  );
  return {
    environment,
    members: Object.fromEntries(members) as Demo['members'],
    goBack: (by) => environment.clock.set(DateTime.now().minus(by).toJSDate()),
  };
}
