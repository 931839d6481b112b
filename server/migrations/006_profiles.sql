-- An account has a profile once it has a display name.
alter table users
  add display_name text,
  add photos uuid[] not null default '{}',
  add birth_year smallint,
  add home_city_id integer references cities,
  add nationality text,
  add interests text[] not null default '{}',
  add tastes text[] not null default '{}',
  add bio text not null default '',
  add status text not null default 'friends' check (status in ('dating', 'friends', 'hidden')),
  add countries_visited text[] not null default '{}',
  add languages_spoken text[] not null default '{}',
  add languages_learning text[] not null default '{}',
  add residency text check (residency in ('local', 'living', 'visiting')),
  add gender text check (gender in ('woman', 'man', 'nonbinary')),
  add genders_shown text[] not null default '{}',
  -- Set by moderation, unlike the status `hidden`, which the member chooses.
  add is_withheld boolean not null default false,
  add portrait_id uuid generated always as (case when not is_withheld then photos[1] end) stored;
