create table meet_proposals (
  id uuid primary key,
  match_id uuid not null references matches on delete cascade,
  proposer_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  at timestamptz(3) not null,
  state text not null check (state in ('pending', 'accepted', 'declined', 'cancelled')),
  created_at timestamptz(3) not null
);
