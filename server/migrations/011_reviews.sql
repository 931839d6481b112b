create table reviews (
  id uuid primary key,
  venue_id uuid not null references venues,
  -- Null once the author has deleted their account.
  author_id uuid references users on delete set null,
  rating smallint not null check (rating between 1 and 5),
  body text not null,
  lang text not null check (lang in ('en', 'zh')),
  photos uuid[] not null default '{}',
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (author_id, venue_id)
);
