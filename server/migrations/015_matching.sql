create table likes (
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  value text not null check (value in ('like', 'pass')),
  created_at timestamptz(3) not null,
  primary key (from_id, to_id) include (value, created_at),
  check (from_id <> to_id)
);
create index on likes (to_id, value, created_at);

-- A match's id is also its chat's id.
create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  state text not null default 'active' check (state in ('active', 'unmatched')),
  ended_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (user_a, user_b),
  check (user_a < user_b)
);
create index on matches (user_b, user_a);

create table trips (
  id uuid primary key,
  member_id uuid not null references users on delete cascade,
  city_id integer not null references cities,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  -- The midnight after ends_on, in the city's time zone.
  expires_at timestamptz(3) not null
);
create index on trips (member_id);
create index on trips (city_id, starts_on) include (member_id, expires_at);

create table met_tonight_guests (
  event_id uuid not null references events,
  member_id uuid not null references users on delete cascade,
  primary key (event_id, member_id)
);
create index on met_tonight_guests (member_id);

-- The stack reads these in order until it has enough candidates. They cover its filters, so a narrow filter
-- skips index entries instead of table rows.
create index on users (home_city_id, last_active_at) include (id, status, birth_year, gender, genders_shown)
  where display_name is not null and status <> 'hidden' and not is_withheld and suspended_at is null;
create index on users (last_active_at) include (id, status, birth_year, gender, genders_shown)
  where display_name is not null and status <> 'hidden' and not is_withheld and suspended_at is null;

-- Checks and stores a like or a pass in one round trip. The caller takes the pair lock in the same statement.
-- Each query of a volatile function takes a new snapshot, so it sees what the previous lock holder committed.
-- A like that is 'mutual' is not stored: the caller stores it in the transaction that creates the match.
create function record_decision(actor_id uuid, target_id uuid, decision text, decided_at timestamptz)
returns text language plpgsql as $$
declare
  actor record;
  target record;
begin
  select status, is_withheld into actor from users where id = actor_id;
  if decision = 'like' and actor.status = 'hidden' then return 'status_hidden'; end if;
  if decision = 'like' and actor.is_withheld then return 'profile_withheld'; end if;

  select status, is_withheld into target from users
  where id = target_id and id <> actor_id and display_name is not null and suspended_at is null
    and not exists (select from blocks_either_way where member_id = actor_id and other_id = target_id);
  if not found then return 'not_found'; end if;

  if target.status = 'hidden' or target.is_withheld or exists (
    select from matches where user_a = least(actor_id, target_id) and user_b = greatest(actor_id, target_id)
  ) then return 'ignored'; end if;

  if decision = 'like' and exists (
    select from likes where from_id = target_id and to_id = actor_id and value = 'like'
  ) then return 'mutual'; end if;

  insert into likes (from_id, to_id, value, created_at) values (actor_id, target_id, decision, decided_at)
  on conflict (from_id, to_id) do update set value = excluded.value, created_at = excluded.created_at;
  return 'recorded';
end $$;
