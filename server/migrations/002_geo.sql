create table cities (
  id integer primary key,
  name_en text not null,
  name_zh text,
  region_code text not null,
  time_zone text not null,
  lat double precision not null,
  lng double precision not null,
  population integer not null
);
