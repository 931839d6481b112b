create table database_marks (name text primary key);

-- The shape that rate-limiter-flexible expects. Unlogged: losing the counts in a crash harms nobody.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
