create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

-- Each block in both directions, so that the visibility predicate is a single index scan.
create table blocks_either_way (
  member_id uuid not null,
  other_id uuid not null,
  is_blocker boolean not null,
  primary key (member_id, other_id, is_blocker)
);

create function mirror_block() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into blocks_either_way values (new.blocker_id, new.blocked_id, true), (new.blocked_id, new.blocker_id, false);
  else
    delete from blocks_either_way
    where (member_id, other_id, is_blocker)
      in ((old.blocker_id, old.blocked_id, true), (old.blocked_id, old.blocker_id, false));
  end if;
  return null;
end $$;

create trigger mirror_block after insert or delete on blocks for each row execute function mirror_block();

-- Outlives a hidden post or story, so that deleting it and publishing its text again does not unhide it.
create table hidden_texts (
  author_id uuid not null references users on delete cascade,
  text_hash text not null,
  content_id uuid not null,
  primary key (author_id, text_hash, content_id)
);
