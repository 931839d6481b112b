create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  text text not null,
  photos uuid[] not null default '{}',
  photos_json json not null,
  video_id uuid,
  venue_id uuid references venues,
  event_id uuid references events,
  city_id integer not null references cities,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null,
  check (video_id is null or photos = '{}')
);
-- The included columns let the Following feed choose its page from an index alone.
create index on posts (created_at, id) include (author_id, status);
create index on posts (author_id, created_at, id) include (status);
create index on posts (city_id, created_at, id);
create index on posts (venue_id, created_at) where venue_id is not null;
create trigger store_photos_json before insert or update of photos on posts
for each row execute function store_photos_json();

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  member_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  primary key (post_id, member_id)
);
create index on post_likes (member_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  edited_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on comments (post_id, created_at, id);
create index on comments (author_id, post_id);

create view post_interactions as
  select post_id, member_id, created_at, true as is_like from post_likes
  union all
  select post_id, author_id, created_at, false from comments where status = 'visible';

-- Maintained by the triggers below from a post's first interaction. Separate, so a like never rewrites the post.
create table post_stats (
  post_id uuid primary key references posts on delete cascade,
  -- A short key, so that a cursor can hold a whole ranking.
  short_id bigint not null unique generated always as identity,
  city_id integer not null,
  like_count integer not null default 0,
  comment_count integer not null default 0,
  -- ln(sum of weights), over the first interaction of each member other than the author. Null without any.
  trend_score double precision
);
create index on post_stats (trend_score, short_id);
create index on post_stats (city_id, trend_score, short_id);

-- ln(weight). Weights double every 48 hours instead of decaying, which ranks alike and needs no periodic update.
create function compute_trend_weight(occurred_at timestamptz) returns double precision language sql stable
  return date_part('epoch', occurred_at) / (48 * 3600) * ln(2::double precision);

create function compute_trend_score(target_post_id uuid) returns double precision language sql stable
begin atomic
  with members as (
    select compute_trend_weight(min(i.created_at)) as weight
    from post_interactions i
    where i.post_id = target_post_id and i.member_id <> (select author_id from posts where id = target_post_id)
    group by i.member_id)
  -- The exponent is clamped because PostgreSQL raises an error on underflow.
  select max(weight) + ln(sum(exp(greatest(weight - (select max(weight) from members), -50)))) from members;
end;

-- The incremental equivalent of recompute_post_stats, at constant cost.
create function add_post_interaction() returns trigger language plpgsql as $$
declare
  is_like boolean := tg_table_name = 'post_likes';
  actor_id uuid;
  weight double precision := compute_trend_weight(new.created_at);
begin
  if is_like then actor_id := new.member_id; else actor_id := new.author_id; end if;

  -- Locked before the update, whose snapshot must include the same member's concurrent interaction.
  perform from post_stats where post_id = new.post_id for no key update;
  if not found then
    insert into post_stats (post_id, city_id) select id, city_id from posts where id = new.post_id
    on conflict (post_id) do update set city_id = excluded.city_id;
  end if;

  update post_stats set
    like_count = like_count + is_like::int,
    comment_count = comment_count + (not is_like)::int,
    trend_score = case
      when actor_id = (select author_id from posts where id = new.post_id) then trend_score
      when (select count(*) from post_interactions i where i.post_id = new.post_id and i.member_id = actor_id) > 1
        then trend_score
      when trend_score is null then weight
      else greatest(trend_score, weight) + ln(1 + exp(greatest(-abs(trend_score - weight), -50)))
    end
  where post_id = new.post_id;
  return null;
end $$;

create function recompute_post_stats() returns trigger language plpgsql as $$
declare
  post_ids uuid[] := array(select distinct post_id from old_rows);
begin
  perform from post_stats where post_id = any(post_ids) order by post_id for no key update;
  update post_stats stats set
    like_count = (select count(*) from post_likes where post_id = stats.post_id),
    comment_count = (select count(*) from comments where post_id = stats.post_id and status = 'visible'),
    trend_score = compute_trend_score(stats.post_id)
  where post_id = any(post_ids);
  return null;
end $$;

create trigger update_stats_after_insert after insert on post_likes
for each row execute function add_post_interaction();
create trigger update_stats_after_delete after delete on post_likes
referencing old table as old_rows for each statement execute function recompute_post_stats();

create trigger update_stats_after_insert after insert on comments
for each row when (new.status = 'visible') execute function add_post_interaction();
create trigger update_stats_after_update after update on comments
referencing old table as old_rows for each statement execute function recompute_post_stats();
create trigger update_stats_after_delete after delete on comments
referencing old table as old_rows for each statement execute function recompute_post_stats();
