create table likes (
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  value text not null check (value in ('like', 'pass')),
  created_at timestamptz(3) not null,
  primary key (from_id, to_id),
  check (from_id <> to_id)
);
create index on likes (to_id);

-- A match's id is also its chat's id.
create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  state text not null default 'active' check (state in ('active', 'unmatched')),
  created_at timestamptz(3) not null,
  unique (user_a, user_b),
  check (user_a < user_b)
);
create index on matches (user_b);
