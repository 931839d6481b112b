create table reviews (
  id uuid primary key,
  venue_id uuid not null references venues,
  -- Null once the author has deleted their account.
  author_id uuid references users on delete set null,
  rating smallint not null check (rating between 1 and 5),
  body text not null,
  lang text not null check (lang in ('en', 'zh')),
  photos uuid[] not null default '{}',
  photos_json json not null,
  tags text[] not null default '{}',
  spend_fen integer check (spend_fen > 0),
  -- Both are snapshots from the last save: the author has seen the mark, and they survive account deletion.
  visit_mark text check (visit_mark in ('checkedIn', 'treat', 'oneYuanTreat')),
  is_by_local boolean not null default false,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (author_id, venue_id)
);
-- Requests favour venues with many reviews, so generic plans must not assume the average venue's two or three.
alter table reviews alter venue_id set (n_distinct = -0.01);
create index on reviews (venue_id, created_at, id);
-- The included columns let a venue's aggregates and trending score be recomputed from the index alone.
create index on reviews (venue_id, lang, created_at, id)
  include (author_id, status, rating, is_by_local, spend_fen, tags);
create index reviews_with_photos on reviews (venue_id, created_at, id) where photos <> '{}' and status = 'visible';
create index on reviews (author_id, created_at, id);
-- The People stack compares members' favourite venues from this index alone.
create index on reviews (author_id, venue_id) where rating >= 4 and status = 'visible';
create trigger store_photos_json before insert or update of photos on reviews
for each row execute function store_photos_json();

-- A hidden review that its author deleted. A repost takes its id and stays hidden.
create table hidden_review_tombstones (
  review_id uuid primary key,
  author_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues
);
create index on hidden_review_tombstones (author_id);
create index on hidden_review_tombstones (venue_id);

-- The contract's ReviewStats, rewritten under the venue's row lock whenever one of its reviews changes.
create table venue_review_stats (
  venue_id uuid primary key references venues on delete cascade,
  stats json not null
);
