-- A match is its chat. This row is added with the first message, and its lock orders the messages.
create table chat_counters (
  match_id uuid primary key references matches on delete cascade,
  last_seq integer not null,
  last_message_at timestamptz(3) not null
) with (fillfactor = 80);

create table chat_read_positions (
  member_id uuid not null references users on delete cascade,
  match_id uuid not null references matches on delete cascade,
  read_seq integer not null,
  primary key (member_id, match_id)
) with (fillfactor = 80);
create index on chat_read_positions (match_id);

create table messages (
  id uuid primary key,
  match_id uuid not null references matches on delete cascade,
  -- Counts from 1 within the chat without gaps, so a client can detect a missed or repeated message.
  seq integer not null,
  sender_id uuid not null references users on delete cascade,
  -- A meetProposal message has the id of its row in meet_proposals.
  kind text not null check (kind in ('text', 'image', 'phrase', 'meetProposal', 'eventInvite')),
  text text check ((text is not null) = (kind = 'text')),
  photo_id uuid check ((photo_id is not null) = (kind = 'image')),
  phrase_id text check ((phrase_id is not null) = (kind = 'phrase')),
  event_id uuid references events check ((event_id is not null) = (kind = 'eventInvite')),
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  created_at timestamptz(3) not null,
  unique (match_id, seq)
);
create index on messages (sender_id);
