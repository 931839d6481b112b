create table events (
  id uuid primary key,
  venue_id uuid not null references venues,
  city_id integer not null references cities,
  title_en text not null,
  title_zh text not null,
  description_en text not null default '',
  description_zh text not null default '',
  cover_id uuid,
  kind text not null check (kind in ('treat', 'connect', 'other')),
  starts_at timestamptz(3) not null,
  price_fen integer not null check (price_fen >= 0),
  capacity integer not null check (capacity > 0),
  -- Incremented with each published seat count, so that a client can discard one that arrives out of order.
  seats_version integer not null default 0,
  cancelled_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on events (city_id, starts_at, id) where cancelled_at is null;
create index on events (venue_id, starts_at);
create index on events (starts_at, id);

create table tickets (
  id uuid primary key,
  event_id uuid not null references events,
  user_id uuid references users on delete set null,
  state text not null
    check (state in ('pending', 'paid', 'checkedIn', 'refunding', 'refunded', 'released', 'failed')),
  source text not null check (source in ('join', 'waitlist', 'complimentary')),
  -- The event's price when the ticket was created.
  price_fen integer not null check (price_fen >= 0),
  hold_expires_at timestamptz(3),
  token text not null unique,
  short_code text not null,
  reminded_at timestamptz(3),
  checked_in_at timestamptz(3),
  created_at timestamptz(3) not null,
  unique (short_code, event_id),
  check ((state = 'pending') = (hold_expires_at is not null)),
  check ((state = 'checkedIn') = (checked_in_at is not null))
);
-- One live ticket per member and event. It also covers the seat count.
create unique index on tickets (event_id, user_id) include (state, hold_expires_at)
  where state in ('pending', 'paid', 'checkedIn');
create index on tickets (user_id, event_id);
create index on tickets (hold_expires_at) where state = 'pending';

create table waitlist_entries (
  event_id uuid not null references events,
  member_id uuid not null references users on delete cascade,
  -- Assigned under the event's row lock, so it is the order of arrival.
  sequence_number bigint generated always as identity,
  created_at timestamptz(3) not null,
  primary key (member_id, event_id)
);
create index on waitlist_entries (event_id, sequence_number);
