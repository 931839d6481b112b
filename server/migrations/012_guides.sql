create table guides (
  id uuid primary key,
  editor_id uuid references users on delete set null,
  kind text not null check (kind in ('list', 'guide')),
  is_by_expert boolean not null,
  city_id integer not null references cities,
  title_en text not null,
  title_zh text not null,
  created_at timestamptz(3) not null
);

create table guide_venues (
  guide_id uuid not null references guides on delete cascade,
  venue_id uuid not null references venues,
  position smallint not null,
  primary key (guide_id, venue_id)
);
