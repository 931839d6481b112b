create table events (
  id uuid primary key,
  venue_id uuid not null references venues,
  city_id integer not null references cities,
  title_en text not null,
  title_zh text not null,
  kind text not null check (kind in ('treat', 'connect', 'other')),
  starts_at timestamptz(3) not null,
  price_fen integer not null check (price_fen >= 0),
  capacity integer not null check (capacity > 0),
  cancelled_at timestamptz(3),
  created_at timestamptz(3) not null
);

create table tickets (
  id uuid primary key,
  event_id uuid not null references events,
  user_id uuid references users on delete set null,
  state text not null
    check (state in ('pending', 'paid', 'checkedIn', 'refunding', 'refunded', 'released', 'failed')),
  checked_in_at timestamptz(3),
  created_at timestamptz(3) not null
);
