create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  text text not null,
  photos uuid[] not null default '{}',
  video_id uuid,
  venue_id uuid references venues,
  event_id uuid references events,
  city_id integer not null references cities,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  member_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (post_id, member_id)
);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null
);
