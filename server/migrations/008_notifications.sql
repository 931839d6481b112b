-- Rows hold IDs and amounts only. Names are joined on read, so none outlives a deleted account.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  recipient_id uuid not null references users on delete cascade,
  kind text not null,
  actor_id uuid references users on delete cascade,
  params jsonb not null,
  idempotency_key text,
  is_read boolean not null default false,
  created_at timestamptz(3) not null
);
create index on notifications (recipient_id, created_at, id);
create index on notifications (recipient_id) where not is_read;
create index on notifications (actor_id) where actor_id is not null;
create unique index on notifications (recipient_id, kind, idempotency_key) where idempotency_key is not null;

-- A member without a row has the column defaults.
create table notification_settings (
  member_id uuid primary key references users on delete cascade,
  muted_categories text[] not null default '{}',
  shows_previews boolean not null default false
);

-- One token per session, so pushes stop when the session ends.
create table device_tokens (
  session_id uuid primary key references sessions on delete cascade,
  provider text not null check (provider in ('apns', 'fcm')),
  environment text not null check (environment in ('production', 'sandbox')),
  token text not null unique
);
