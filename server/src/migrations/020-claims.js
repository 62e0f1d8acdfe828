import { script } from '../core/db/sql.js';

export const up = script(`
  create table claims (
    id uuid primary key,
    reference text not null unique,
    external_id text,
    member_id uuid not null references members,
    cover_id uuid not null references covers,
    benefit_id uuid references benefits,
    pre_approval_id uuid,
    pre_approval_lines jsonb,
    type text not null,
    status text not null,
    service_date date not null,
    provider_name text not null,
    provider_key text not null,
    amount bigint not null check (amount > 0),
    currency text not null,
    look_alikes text[] not null default '{}',
    assignee_id uuid references staff_tokens,
    due_date date not null,
    request jsonb,
    asked_at timestamptz,
    reminders integer not null default 0,
    decision text,
    breakdown jsonb,
    approved_amount bigint,
    payout_currency text,
    copay_pct numeric(5, 2),
    rate text,
    reason text,
    ineligible_reason text,
    decided_by uuid,
    decided_on date,
    appeal_status text,
    paid_amount bigint not null default 0,
    batched_amount bigint not null default 0,
    is_open boolean not null generated always as (
      status in ('submitted', 'in_review', 'info_needed')
      or coalesce(appeal_status = 'open' or (type = 'cash' and approved_amount > paid_amount), false)
    ) stored,
    version integer not null default 1,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    check (paid_amount >= 0 and batched_amount >= 0),
    check (paid_amount + batched_amount <= coalesce(approved_amount, 0))
  );
  create unique index on claims (external_id) where external_id is not null;
  create index on claims (member_id, created_at, id);
  create index on claims (member_id, service_date);
  create index on claims (member_id) where is_open;
  create index on claims (status, created_at, id);
  create index on claims (due_date, id)
    where status in ('submitted', 'in_review') or (appeal_status = 'open' and status <> 'info_needed');
  create index on claims (asked_at) where asked_at is not null;

  -- A receipt without a claim was uploaded by a request that has not committed.
  create table receipts (
    id uuid primary key,
    seq bigint generated always as identity,
    claim_id uuid references claims,
    type text not null,
    file_hash text not null,
    created_at timestamptz not null
  );
  create index on receipts (claim_id, seq);
  create index on receipts (file_hash);

  create table appeals (
    claim_id uuid primary key references claims,
    text text not null,
    first_decided_by uuid,
    reason text,
    created_at timestamptz not null,
    decided_at timestamptz
  );

  create table claim_notes (
    seq bigint generated always as identity,
    claim_id uuid not null references claims,
    author text not null,
    text text not null,
    created_at timestamptz not null,
    primary key (claim_id, seq)
  );

  create table exchange_rates (
    currency text not null,
    to_currency text not null,
    valid_from date not null,
    valid_to date not null,
    rate text not null,
    primary key (currency, to_currency, valid_from)
  );

  create table payment_batches (
    id uuid primary key,
    reference text not null unique,
    status text not null,
    created_at timestamptz not null
  );
  create index on payment_batches (created_at, id);

  create table payments (
    id uuid primary key,
    seq bigint generated always as identity,
    reference text not null unique,
    claim_id uuid not null references claims,
    batch_id uuid references payment_batches,
    status text not null,
    amount bigint not null check (amount > 0),
    currency text not null,
    holder_name text,
    bank_name text,
    iban_sealed bytea,
    payment_ref text,
    reason text,
    created_at timestamptz not null,
    paid_at timestamptz,
    returned_at timestamptz
  );
  create index on payments (claim_id, seq);
  create index on payments (batch_id, seq) where batch_id is not null;

  alter table audit add column feed_position bigint;
  create unique index on audit (feed_position) where feed_position is not null;
  create index on audit (id) where feed_position is null
    and split_part(action, '.', 1) in ('claim', 'payment', 'bankAccount', 'preApproval', 'callback');
`);
