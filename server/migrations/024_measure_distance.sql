-- The contract's measureDistance: the haversine distance in whole metres, on a sphere of radius 6,371 km.
-- The planner inlines a single SQL expression, so a call costs no more than the formula.
create function measure_distance(lat_a float8, lng_a float8, lat_b float8, lng_b float8)
returns integer language sql immutable parallel safe
return 2 * 6371000 * asin(least(1, sqrt(
  sind((lat_a - lat_b) / 2) ^ 2 + cosd(lat_a) * cosd(lat_b) * sind((lng_a - lng_b) / 2) ^ 2)));

create or replace function set_centre_distance() returns trigger language plpgsql as $$
begin
  select measure_distance(new.lat, new.lng, city.lat, city.lng) into new.centre_distance_metres
  from cities city where city.id = new.city_id;
  return new;
end $$;
