create table media (
  id uuid not null,
  owner_id uuid references users on delete set null,
  -- The profile, review, post, message, story, event or guide that displays it.
  holder_id uuid,
  kind text not null check (kind in ('photo', 'video')),
  width integer not null,
  height integer not null,
  placeholder text,
  seconds double precision,
  -- Set for a chat photo, which only the two members of that match may fetch.
  match_id uuid,
  -- A row without holder_id is deleted after this time, or by the next clean-up if this is null.
  retain_until timestamptz(3),
  created_at timestamptz(3) not null,
  -- Every list shows photos, which are then read from the index alone.
  primary key (id) include (owner_id, width, height, placeholder)
);
create index on media (owner_id);
create index on media (holder_id);
create index on media (match_id) where match_id is not null;
