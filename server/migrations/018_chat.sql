create table messages (
  id uuid primary key,
  match_id uuid not null references matches on delete cascade,
  -- Counts from 1 within the chat, without gaps, so a phone can tell what it has missed.
  seq integer not null,
  sender_id uuid not null references users on delete cascade,
  kind text not null,
  text text,
  photo_id uuid,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  created_at timestamptz(3) not null,
  unique (match_id, seq)
);
