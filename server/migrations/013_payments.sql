-- One row per attempt to pay. Its id is the ticket's or the tip's.
create table payments (
  id uuid primary key,
  purpose text not null check (purpose in ('ticket', 'tip')),
  payer_id uuid references users on delete set null,
  amount_fen integer not null check (amount_fen > 0),
  description text not null,
  state text not null default 'pending' check (state in ('pending', 'paid', 'failed', 'expired')),
  transaction_id text,
  expires_at timestamptz(3) not null,
  polled_at timestamptz(3),
  paid_at timestamptz(3),
  created_at timestamptz(3) not null,
  check ((state = 'paid') = (transaction_id is not null and paid_at is not null))
);
create index on payments (payer_id);
create index on payments (polled_at) where state = 'pending';
create unique index on payments (transaction_id) where transaction_id is not null;

-- A refund is always for the full amount, so a payment has at most one.
create table refunds (
  payment_id uuid primary key references payments,
  -- The provider's idempotency key. It changes only after the provider has closed the attempt.
  attempt_id uuid not null unique default gen_random_uuid(),
  state text not null default 'pending' check (state in ('pending', 'processing', 'succeeded', 'failed')),
  error_code text,
  -- Set when an editor repaid the member outside the provider.
  manual_reference text,
  polled_at timestamptz(3),
  succeeded_at timestamptz(3),
  created_at timestamptz(3) not null,
  check ((state = 'succeeded') = (succeeded_at is not null))
);
create index on refunds (created_at, payment_id) where state <> 'succeeded';
