-- Unreviewed venues are listed from the city centre outwards. In a newly imported city that is every venue.
alter table venues add centre_distance_metres integer not null default 0;

create function set_centre_distance() returns trigger language plpgsql as $$
declare
  earth_radius_metres constant float8 := 6371000;
begin
  select 2 * earth_radius_metres * asin(least(1, sqrt(
    sind((new.lat - city.lat) / 2) ^ 2 + cosd(new.lat) * cosd(city.lat) * sind((new.lng - city.lng) / 2) ^ 2)))
  into new.centre_distance_metres
  from cities city where city.id = new.city_id;
  return new;
end $$;

create trigger set_centre_distance before insert or update of lat, lng, city_id on venues
for each row execute function set_centre_distance();

-- Fires the trigger for the existing rows.
update venues set lat = lat;

-- PostgreSQL 15 cannot change a generation expression. Dropping the column also drops its two indexes.
alter table venues
  drop popularity_order,
  add popularity_order integer generated always as (
    case when review_count > 0 then -review_count else centre_distance_metres end) stored;
create index on venues (city_id, popularity_order, id) where status = 'visible';
create index on venues ((popularity_order::bigint), id) where status = 'visible';
