create table tips (
  id uuid primary key references payments,
  story_id uuid references stories on delete set null,
  from_id uuid references users on delete set null,
  to_id uuid references users on delete set null,
  amount_fen integer not null check (amount_fen between 100 and 50000),
  state text not null default 'pending' check (state in ('pending', 'paid', 'failed', 'refunding', 'refunded')),
  paid_at timestamptz(3),
  created_at timestamptz(3) not null,
  check (from_id <> to_id),
  check ((paid_at is null) = (state in ('pending', 'failed')))
);
create index on tips (story_id);
create index on tips (from_id, paid_at, id);
create index on tips (to_id, paid_at, id);

-- A wallet has an id of its own so that its ledger outlives the member. Its balances are the ledger's sums.
create table wallets (
  id uuid primary key default gen_random_uuid(),
  member_id uuid unique references users on delete set null,
  available_fen bigint not null default 0 check (available_fen >= 0),
  reserved_fen bigint not null default 0 check (reserved_fen >= 0)
);

create table wallet_entries (
  -- The tip, the withdrawal or, for a balance left unclaimed at deletion, the wallet.
  source_id uuid not null,
  kind text not null check (kind in ('tip', 'reserve', 'release', 'payout', 'forfeit')),
  wallet_id uuid not null references wallets,
  available_delta_fen bigint not null,
  reserved_delta_fen bigint not null,
  created_at timestamptz(3) not null,
  primary key (source_id, kind)
);

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'wallet_entries is append-only: % is not allowed', tg_op;
end $$;

create trigger append_only before update or delete or truncate on wallet_entries
  execute function reject_ledger_change();

create table withdrawals (
  id uuid primary key,
  wallet_id uuid not null references wallets,
  amount_fen bigint not null check (amount_fen > 0),
  state text not null default 'requested' check (state in ('requested', 'paid', 'rejected')),
  account jsonb check (account is not null or state <> 'requested'),
  reference text check ((reference is not null) = (state = 'paid')),
  rejection_reason text,
  decided_at timestamptz(3) check ((decided_at is null) = (state = 'requested')),
  created_at timestamptz(3) not null
);
create index on withdrawals (wallet_id, created_at, id);
create index on withdrawals (created_at, id) where decided_at is null;
create index on withdrawals (decided_at, id) where decided_at is not null;
