-- Each action of a member that counts towards a venue's trending score.
create view venue_activity as
  select venue_id, author_id as member_id, created_at as active_at from reviews where status = 'visible'
  union all
  select venue_id, member_id, created_at from saved_venues
  union all
  select venue_id, author_id, created_at from posts where venue_id is not null and status = 'visible'
  union all
  select e.venue_id, t.user_id, t.checked_in_at from tickets t join events e on e.id = t.event_id
  where t.state = 'checkedIn';

create index on reviews using brin (created_at);

-- The highest-scoring venues of each city.
create table trending_venues (
  venue_id uuid primary key,
  city_id integer not null,
  score double precision not null
);
create index on trending_venues (city_id, score desc, venue_id);
