create table venues (
  id uuid primary key,
  name_en text,
  name_zh text,
  name_local text,
  name_pinyin text,
  city_id integer not null references cities,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  category text not null,
  cuisines text[] not null default '{}',
  price_level smallint check (price_level between 1 and 4),
  address_en text,
  address_local text,
  phone text,
  hours text,
  reservation_url text,
  delivery_url text,
  -- [{ "kind": "hotel" | "train" | "tours" | "shopping" | "culture", "url": "https://…" }]
  partner_links jsonb not null default '[]',
  source text not null check (source in ('member', 'editor', 'import')),
  -- The OpenStreetMap object, such as node/123, or 123 when its type is unknown.
  osm_id text,
  added_by uuid references users on delete set null,
  -- Set when an editor adds, edits or verifies the venue. Imports then leave it unchanged.
  verified_at timestamptz(3),
  status text not null default 'visible' check (status in ('visible', 'hidden', 'closed', 'merged')),
  status_before_hiding text not null default 'visible' check (status_before_hiding in ('visible', 'closed')),
  merged_into uuid references venues,
  -- These follow the venue's visible reviews.
  rating_sum integer not null default 0,
  review_count integer not null default 0,
  avg_rating numeric(2, 1) generated always as (round(rating_sum::numeric / nullif(review_count, 0), 1)) stored,
  cover_json json,
  cover_author_id uuid,
  tags text[] not null default '{}',
  usual_spend_fen integer,
  -- Ascending sort keys, so that a keyset cursor is one row comparison.
  popularity_order integer generated always as (-review_count) stored,
  rating_order integer generated always as (
    -coalesce(round(rating_sum * 10.0 / nullif(review_count, 0)), 0) * 1000000 - review_count) stored,
  -- Built by features/venues/search-columns.ts. No text search parser runs, so the locale has no effect.
  search_words tsvector not null default '',
  search_keys tsvector not null default '',
  created_at timestamptz(3) not null,
  check (coalesce(name_en, name_zh, name_local) is not null),
  check ((status = 'merged') = (merged_into is not null))
);
-- Search runs on generic plans, which use no lexeme statistics, and collecting them takes most of an ANALYZE.
alter table venues alter search_words set statistics 0, alter search_keys set statistics 0;
create index on venues (added_by) where added_by is not null;
create index on venues (merged_into) where merged_into is not null;
create index on venues (split_part(osm_id, '/', -1)) where osm_id is not null;
create index on venues (created_at, id) where source = 'member' and verified_at is null and status = 'visible';
create index on venues using gist (point(lng, lat));
create index on venues (city_id, popularity_order, id) where status = 'visible';
create index on venues (city_id, rating_order, id) where status = 'visible';
create index on venues ((popularity_order::bigint), id) where status = 'visible';
create index on venues ((rating_order::bigint), id) where status = 'visible';
create index venues_search_index on venues using gin (search_keys, (array[city_id]), tags) where status = 'visible';

create table saved_venues (
  member_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  created_at timestamptz(3) not null,
  primary key (member_id, venue_id)
);
create index on saved_venues (member_id, created_at, venue_id);
create index on saved_venues (venue_id);
