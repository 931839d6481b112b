create table cities (
  id integer primary key,
  name_en text not null,
  name_zh text,
  region_code text not null,
  time_zone text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null,
  -- Normalised spellings, such as |shanghai|上海|.
  search_names text not null default '',
  -- Initials, and the names of the districts and towns that count as this city, in the same format.
  search_aliases text not null default ''
);
create index on cities (region_code);

create function list_city_spellings(names text, aliases text) returns tsvector language sql immutable
  return array_to_tsvector(array_remove(string_to_array(names || aliases, '|'), ''));
create index on cities using gin (list_city_spellings(search_names, search_aliases));
