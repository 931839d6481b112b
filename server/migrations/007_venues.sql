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
  added_by uuid references users on delete set null,
  verified_at timestamptz(3),
  status text not null default 'visible' check (status in ('visible', 'hidden', 'closed', 'merged')),
  merged_into uuid references venues,
  -- These follow the venue's visible reviews.
  rating_sum integer not null default 0,
  review_count integer not null default 0,
  avg_rating numeric(2, 1) generated always as (round(rating_sum::numeric / nullif(review_count, 0), 1)) stored,
  cover_id uuid,
  tags text[] not null default '{}',
  usual_spend_fen integer,
  created_at timestamptz(3) not null,
  check (coalesce(name_en, name_zh, name_local) is not null)
);
create index on venues (added_by) where added_by is not null;

create table saved_venues (
  member_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  created_at timestamptz(3) not null,
  primary key (member_id, venue_id)
);
create index on saved_venues (member_id, created_at, venue_id);
create index on saved_venues (venue_id);
