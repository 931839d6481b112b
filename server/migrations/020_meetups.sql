-- The state `expired` is not stored: a pending proposal reads as expired once `at` has passed.
create table meet_proposals (
  id uuid primary key,
  match_id uuid not null references matches on delete cascade,
  proposer_id uuid not null references users on delete cascade,
  venue_id uuid not null references venues,
  at timestamptz(3) not null,
  state text not null check (state in ('pending', 'accepted', 'declined', 'cancelled')),
  next_notification text default 'meetupReminder' check (next_notification in ('meetupReminder', 'meetupFollowUp')),
  created_at timestamptz(3) not null
);
create index on meet_proposals (match_id, at);
create index on meet_proposals (proposer_id);
create index on meet_proposals (venue_id);
create index on meet_proposals (at) where state = 'accepted' and next_notification is not null;

create table meetup_feedback (
  proposal_id uuid not null references meet_proposals on delete cascade,
  member_id uuid not null references users on delete cascade,
  outcome text not null check (outcome in ('good', 'problem', 'didNotMeet', 'skipped')),
  created_at timestamptz(3) not null,
  primary key (proposal_id, member_id)
);
create index on meetup_feedback (member_id);
