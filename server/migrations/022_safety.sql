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
