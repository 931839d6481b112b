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
  -- build_photo_json reads the index alone.
  primary key (id) include (width, height, placeholder)
);
create index on media (owner_id);
create index on media (holder_id);
create index on media (match_id) where match_id is not null;

-- The contract's Photo. Unlike a subquery, a function has no start-up cost in a statement that never calls it.
create function build_photo_json(photo_id uuid) returns json language plpgsql stable strict as $$
begin
  return (select row_to_json(photo) from (select id, width, height, placeholder from media where id = photo_id) photo);
end $$;

-- Derives the column photos_json, a Photo[], from the column photos. A photo never changes, so it cannot become stale.
create function store_photos_json() returns trigger language plpgsql as $$
declare
  photos json[] := '{}';
  photo json;
begin
  for index in 1..cardinality(new.photos) loop
    photo := build_photo_json(new.photos[index]);
    if photo is not null then photos := photos || photo; end if;
  end loop;
  new.photos_json := array_to_json(photos);
  return new;
end $$;
