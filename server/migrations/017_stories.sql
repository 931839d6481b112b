create table stories (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  title text not null,
  body_html text not null,
  media uuid[] not null default '{}',
  cover_id uuid,
  state text not null check (state in ('draft', 'published', 'hidden')),
  tip_total_fen bigint not null default 0,
  published_at timestamptz(3),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table story_venues (
  story_id uuid not null references stories on delete cascade,
  venue_id uuid not null references venues,
  primary key (story_id, venue_id)
);
