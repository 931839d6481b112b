import type { Context } from '../../platform/context.ts';
import type { Fragment } from '../../platform/db/connection.ts';
import { cityJson, citySummaryJson } from '../geo/index.ts';

/** The age of the row `users u`. The subselect computes the year once per statement. */
export function buildAge({ sql, clock }: Context): Fragment {
  return sql`(select date_part('year', ${clock.now()}::timestamptz)::int) - u.birth_year`;
}

/** The `PublicProfile` of the row `users u`. Only its owner gets the photos and bio of a withheld profile. */
export function buildProfileJson(ctx: Context, viewerId: string): Fragment {
  const { sql } = ctx;
  const isWithheld = sql`u.is_withheld and u.id <> ${viewerId}`;
  return sql`json_build_object(
    'id', u.id, 'displayName', u.display_name, 'isExpert', u.is_expert,
    'photos', case when ${isWithheld} then '[]' else u.photos_json end,
    'bio', case when ${isWithheld} then '' else u.bio end,
    'age', ${buildAge(ctx)},
    'homeCity', ${citySummaryJson(sql, 'u.home_city_id')}, 'nationality', u.nationality,
    'interests', u.interests, 'tastes', u.tastes, 'status', u.status, 'countriesVisited', u.countries_visited,
    'languagesSpoken', u.languages_spoken, 'languagesLearning', u.languages_learning,
    'residency', u.residency, 'gender', u.gender)`;
}

export function selectOwnProfile(ctx: Context, memberId: string): Fragment {
  const { sql } = ctx;
  return sql`
    select ${buildProfileJson(ctx, memberId)}::jsonb || jsonb_build_object(
      'homeCity', ${cityJson(sql, 'u.home_city_id')}, 'birthYear', u.birth_year,
      'gendersShown', u.genders_shown, 'isWithheld', u.is_withheld)
    from users u where u.id = ${memberId}`;
}
