create table guides (
  id uuid primary key,
  -- The author: an editor, or an expert when is_by_expert is set.
  editor_id uuid references users on delete set null,
  kind text not null check (kind in ('list', 'guide')),
  is_by_expert boolean not null,
  city_id integer not null references cities,
  title_en text not null,
  title_zh text not null,
  body_en text not null default '',
  body_zh text not null default '',
  cover_id uuid,
  partner_links jsonb not null default '[]',
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null,
  -- Editorial content is unsigned, so only an expert's list has a byline and is subject to blocks.
  expert_id uuid generated always as (case when is_by_expert then editor_id end) stored,
  check (kind = 'list' or not is_by_expert)
);
create index on guides (city_id, kind, created_at, id) where status = 'visible';
create index on guides (created_at, id);
create index on guides (editor_id);

create table guide_venues (
  guide_id uuid not null references guides on delete cascade,
  venue_id uuid not null references venues,
  position smallint not null,
  note_en text not null default '',
  note_zh text not null default '',
  primary key (guide_id, venue_id)
);
create index on guide_venues (venue_id);
create index on guide_venues (guide_id, position) include (venue_id);
