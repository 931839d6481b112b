create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create view blocks_either_way as
  select blocker_id as member_id, blocked_id as other_id from blocks
  union all
  select blocked_id, blocker_id from blocks;
