import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Sql } from '../server/src/platform/db/connection.ts';
import { found } from '../server/src/platform/refusal.ts';
import { demoAddress, demoCities } from './seed/cast.ts';

export interface ScreenPath {
  name: string;
  /** The deep link's path, without a leading slash. */
  path: string;
}

const tabPaths: ScreenPath[] = [
  { name: 'Discover', path: '' },
  { name: 'People', path: 'people' },
  { name: 'Events', path: 'events' },
  { name: 'Feed', path: 'feed' },
  { name: 'Chats', path: 'chats' },
];

const pathOverrides: Record<string, string> = { MetTonight: 'events/:attendedEventId/met' };

/** Reads the `screen(name, component, path)` calls as text, because Node cannot import the app's modules. */
function readDeclaredScreens(): ScreenPath[] {
  const featureFiles = globSync(join(import.meta.dirname, '../app/src/features/*/feature.ts')).sort();
  return featureFiles.flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/screen\(\s*'(\w+)',\s*\w+,\s*(['`])(.+?)\2/g)].map(
      ([, name = '', , path = '']) => ({ name, path }),
    ),
  );
}

/** Selects, for each path parameter, a demo row with much content that the demo member Emma may open. */
async function selectPathParameters(sql: Sql): Promise<Record<string, string | null>> {
  return found(
    await sql<Record<string, string | null>[]>`
      select
        (select id from venues order by review_count desc, id limit 1) as venue_id,
        (select id from users where address = ${demoAddress('mei')}) as member_id,
        (select id from guides order by kind, created_at limit 1) as guide_id,
        (select id from stories where state = 'published' order by tip_total_fen desc limit 1) as story_id,
        (select post_id from comments group by post_id order by count(*) desc limit 1) as post_id,
        (select match_id from messages where sender_id = emma.id group by match_id order by count(*) desc limit 1) as match_id,
        (select p.id from meet_proposals p join matches m on m.id = p.match_id
          where emma.id in (m.user_a, m.user_b) and p.state = 'accepted' order by p.at desc limit 1) as proposal_id,
        (select event_id from tickets where user_id = emma.id and state = 'checkedIn'
          order by checked_in_at desc limit 1) as attended_event_id,
        (select id from moderation_cases limit 1) as case_id,
        'profile' as target_type, (select id from users where address = ${demoAddress('tom')}) as target_id,
        ticket.id as ticket_id, ticket.event_id,
        ${demoCities.shanghai}::text as city_id, 'list' as kind, 'followers' as side
      from users emma
      join tickets ticket on ticket.user_id = emma.id and ticket.state = 'paid'
      where emma.address = ${demoAddress('emma')}`,
  );
}

/** Lists every screen that has a deep link, with its parameters taken from the seeded demo. */
export async function listScreenPaths(sql: Sql): Promise<ScreenPath[]> {
  const parameters = await selectPathParameters(sql);

  function getParameter(_match: string, parameterName: string): string {
    const value = parameters[parameterName];
    if (!value) throw new Error(`selectPathParameters returned no value for :${parameterName}`);
    return value;
  }

  return [...tabPaths, ...readDeclaredScreens()].map(({ name, path }) => ({
    name,
    path: (pathOverrides[name] ?? path).replace(/:(\w+)[^/]*/g, getParameter),
  }));
}
