create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject text not null default gen_random_uuid(),
  -- A lower-case e-mail address or an E.164 number.
  address text not null unique,
  role text not null default 'member' check (role in ('member', 'editor')),
  is_expert boolean not null default false,
  locale text not null default 'en' check (locale in ('en', 'zh')),
  suspended_at timestamptz(3),
  last_active_at timestamptz(3) not null,
  created_at timestamptz(3) not null
) with (fillfactor = 90);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  last_seen_at timestamptz(3) not null,
  created_at timestamptz(3) not null
);
create index on sessions (user_id);

create table codes (
  address_hash text not null,
  created_at timestamptz(3) not null,
  purpose text not null check (purpose in ('signIn', 'confirm')),
  code_hash text not null,
  is_used boolean not null default false,
  primary key (address_hash, created_at)
);

create table wrong_code_tries (
  address_hash text not null,
  tried_at timestamptz(3) not null
);
create index on wrong_code_tries (address_hash, tried_at);

create table terms_acceptances (
  user_id uuid not null references users on delete cascade,
  version text not null,
  accepted_at timestamptz(3) not null,
  primary key (user_id, version)
);

-- Client-made ids outlive what they made, so a late retry cannot bring it back.
create table submissions (
  id uuid primary key,
  member_id uuid not null references users on delete cascade
);
create index on submissions (member_id);

-- A user id is also the holder id of the profile's photos, so no client-made id may equal it.
create function reserve_user_id() returns trigger language plpgsql as $$
begin
  insert into submissions (id, member_id) values (new.id, new.id);
  return null;
end $$;
create trigger reserve_user_id after insert on users for each row execute function reserve_user_id();
