-- An account has a profile once it has a display name.
alter table users
  add display_name text,
  add photos uuid[] not null default '{}',
  add photos_json json not null,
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
  -- The contract's MemberSummary, which nearly every list item embeds.
  add summary_json json not null;

create trigger store_photos_json before insert or update of photos on users
for each row execute function store_photos_json();

create function store_member_summary() returns trigger language plpgsql as $$
begin
  new.summary_json := json_build_object(
    'id', new.id, 'displayName', new.display_name, 'isExpert', new.is_expert,
    'photo', case when not new.is_withheld then build_photo_json(new.photos[1]) end);
  return new;
end $$;

create trigger store_member_summary before insert or update of display_name, is_expert, photos, is_withheld on users
for each row execute function store_member_summary();
