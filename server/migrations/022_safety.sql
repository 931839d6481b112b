create table editor_actions (
  id uuid primary key default gen_random_uuid(),
  editor_id uuid references users on delete set null,
  action text not null,
  target_id uuid not null,
  created_at timestamptz(3) not null
);
create index on editor_actions (created_at, id);
create index on editor_actions (editor_id);

create index on blocks (blocker_id, created_at, blocked_id);

-- One row per reported target. It outlives the target, so deleting content does not dismiss its reports.
create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  target_type text not null,
  target_id uuid not null,
  author_id uuid references users on delete set null,
  state text not null check (state in ('open', 'hidden', 'kept')),
  -- The hash of the content that an editor approved, which reports no longer auto-hide.
  kept_version text,
  state_changed_at timestamptz(3) not null,
  unique (target_id, target_type)
);
create index on moderation_cases (state, state_changed_at, id);
create index on moderation_cases (author_id);

create table reports (
  id uuid primary key,
  target_type text not null,
  target_id uuid not null,
  reporter_id uuid references users on delete set null,
  reason text not null,
  state text not null default 'open' check (state in ('open', 'closed')),
  note text not null,
  snapshot jsonb,
  snapshot_version text not null,
  chat_excerpt jsonb not null,
  created_at timestamptz(3) not null,
  foreign key (target_id, target_type) references moderation_cases (target_id, target_type),
  -- Evidence is personal data, kept only while the report is open.
  check (state = 'open' or (note = '' and snapshot is null and chat_excerpt = '[]'))
);
create index on reports (target_id);
create index on reports (reporter_id);

-- Copies of the photos in the open reports of a case.
create table case_photos (
  case_id uuid not null references moderation_cases,
  photo_id uuid not null,
  bytes bytea not null,
  primary key (case_id, photo_id)
);

-- For the editors' member search: any part of a name is the start of one of its suffixes.
create function list_name_suffixes(name text) returns tsvector language sql immutable strict
  return array_to_tsvector(array(select substr(lower(name), start, 16) from generate_series(1, length(name)) start));
create index on users using gin (list_name_suffixes(display_name));
create index on users (created_at, id);
create index on users (created_at, id) where is_expert;
create index on users (created_at, id) where suspended_at is not null;

-- Takes sanitised story HTML. Link targets are kept, because a scam is often only visible in the URL.
create function convert_html_to_text(html text) returns text language sql immutable
return trim(chr(10) from replace(replace(replace(replace(
  regexp_replace(
    regexp_replace(
      regexp_replace(html, '<a [^>]*href="([^"]*)"[^>]*>', '[\1] ', 'g'),
      '</(p|h\d|li|blockquote)>|<br ?/?>', chr(10), 'g'),
    '<[^>]*>', '', 'g'),
  '&lt;', '<'), '&gt;', '>'), '&quot;', '"'), '&amp;', '&'));

-- Gives the data export an owner column for withdrawals.
create view member_withdrawals as
  select withdrawals.*, wallets.member_id from withdrawals join wallets on wallets.id = withdrawals.wallet_id;
