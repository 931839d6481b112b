create table stories (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  title text not null,
  body_html text not null,
  -- These four are derived from body_html at each save. As json, blocks is served without being converted.
  blocks json not null default '[]',
  excerpt text not null default '',
  reading_minutes smallint not null default 1,
  has_video boolean not null default false,
  -- The photos and videos in the body.
  media uuid[] not null default '{}',
  -- The chosen cover, or else the first photo.
  cover_id uuid,
  has_chosen_cover boolean not null default false,
  state text not null check (state in ('draft', 'published', 'hidden')),
  tip_count integer not null default 0,
  tip_total_fen bigint not null default 0,
  published_at timestamptz(3),
  -- A draft's last save, or the last edit after publication.
  edited_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on stories (published_at, id) where state = 'published';
create index on stories (author_id, published_at, id);

create table story_venues (
  story_id uuid not null references stories on delete cascade,
  venue_id uuid not null references venues,
  position smallint not null default 0,
  -- Copied from the venue and the story, so the newest stories of a city or a venue are one index scan.
  city_id integer not null references cities,
  published_at timestamptz(3),
  primary key (story_id, venue_id)
);
create index on story_venues (venue_id, published_at, story_id);
create index on story_venues (city_id, published_at, story_id);
