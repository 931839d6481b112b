alter table users add points integer not null default 0;

-- One entry per source. A revoked entry is kept inactive, so that the source retains its first month.
create table point_entries (
  member_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('review', 'story', 'post', 'checkIn')),
  source_id uuid not null,
  points integer not null check (points > 0),
  is_active boolean not null default true,
  earned_at timestamptz(3) not null,
  month date not null generated always as (date_trunc('month', earned_at at time zone 'Asia/Shanghai')::date) stored,
  primary key (member_id, kind, source_id)
);

create table monthly_points (
  member_id uuid not null references users on delete cascade,
  month date not null,
  points integer not null,
  -- The earned_at of the month's latest active entry: when this total was reached.
  reached_at timestamptz(3),
  -- Ascends in rank order: most points, then earliest to reach them. Null without points.
  rank_key numeric generated always as (extract(epoch from reached_at - '1970-01-01Z') - points * 1e11) stored,
  primary key (member_id, month)
);
create index on monthly_points (month, rank_key, member_id);

create table monthly_winners (
  month date not null,
  rank smallint not null,
  member_id uuid references users on delete set null,
  points integer not null,
  primary key (month, rank)
);
create index on monthly_winners (member_id);

-- Keeps users.points and monthly_points equal to the ledger. Updating users first serialises a member's changes.
create function update_point_totals() returns trigger language plpgsql as $$
begin
  update users set points = points + case when new.is_active then new.points else -new.points end
  where id = new.member_id;

  if new.is_active then
    insert into monthly_points as total (member_id, month, points, reached_at)
    values (new.member_id, new.month, new.points, new.earned_at)
    on conflict (member_id, month) do update
    set points = total.points + excluded.points, reached_at = greatest(total.reached_at, excluded.reached_at);
  else
    update monthly_points
    set points = points - new.points,
      reached_at = (
        select max(earned_at) from point_entries
        where member_id = new.member_id and month = new.month and is_active)
    where member_id = new.member_id and month = new.month;
  end if;
  return null;
end $$;

create trigger update_totals_after_insert after insert on point_entries
for each row when (new.is_active) execute function update_point_totals();

create trigger update_totals_after_update after update on point_entries
for each row when (new.is_active <> old.is_active) execute function update_point_totals();

-- How many members were ahead of a rank_key when the checkpoints were last rebuilt.
create table rank_checkpoints (
  month date not null,
  rank_key numeric not null,
  ahead_count integer not null,
  primary key (month, rank_key)
);

-- Each departure from (-1) and arrival at (+1) a rank_key since then. Append-only, so writers never wait for each other.
create table rank_changes (
  month date not null,
  rank_key numeric,
  delta smallint not null
);

create function log_rank_change() returns trigger language plpgsql as $$
begin
  insert into rank_changes
  select old.month, old.rank_key, -1 where tg_op <> 'INSERT'
  union all
  select new.month, new.rank_key, 1 where tg_op <> 'DELETE';
  return null;
end $$;

create trigger log_rank_change after insert or update or delete on monthly_points
for each row execute function log_rank_change();
