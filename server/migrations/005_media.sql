create table media (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  -- The profile, review, post, message, story, event or guide that shows it. Without one it is swept away.
  holder_id uuid,
  kind text not null check (kind in ('photo', 'video')),
  width integer not null,
  height integer not null,
  placeholder text,
  -- Set for a chat photo, which only the two members of that match may fetch.
  match_id uuid,
  created_at timestamptz(3) not null
);
create index on media (owner_id);
create index on media (holder_id);
