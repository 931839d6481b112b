create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (follower_id, created_at, followee_id);
create index on follows (followee_id, created_at, follower_id);

create table follower_counts (
  member_id uuid primary key references users on delete cascade,
  follower_count integer not null
);

-- A trigger, so that the count also follows the cascade from a deleted account.
create function update_follower_count() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into follower_counts as counts values (new.followee_id, 1)
    on conflict (member_id) do update set follower_count = counts.follower_count + 1;
  else
    update follower_counts set follower_count = follower_count - 1 where member_id = old.followee_id;
  end if;
  return null;
end $$;

create trigger update_follower_count after insert or delete on follows
for each row execute function update_follower_count();
