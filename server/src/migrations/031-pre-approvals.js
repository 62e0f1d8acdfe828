import { script } from '../core/db/sql.js';

export const up = script(`
  create table pre_approvals (
    id uuid primary key,
    reference text not null unique,
    member_id uuid not null references members,
    cover_id uuid not null references covers,
    provider_name text not null,
    provider_name_ar text,
    status text not null,
    lines jsonb not null,
    used_up boolean not null default false,
    due_at timestamptz not null,
    escalated boolean not null default false,
    info_request jsonb,
    waiting_since timestamptz,
    waited_seconds integer not null default 0,
    decided_at timestamptz,
    decision_seconds integer,
    decided_in_time boolean,
    valid_from date,
    valid_to date,
    reminded boolean not null default false,
    cancelled_on date,
    cancel_reason text,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on pre_approvals (member_id, created_at, id);
  create index on pre_approvals (member_id) where status in ('pending', 'approved');
  create index on pre_approvals (status, due_at, id);
  create index on pre_approvals (valid_to) where status = 'approved';
  create index on pre_approvals (cover_id) where status = 'approved';
  create index on pre_approvals (created_at);

  create table pre_approval_claims (
    claim_id uuid primary key,
    pre_approval_id uuid not null references pre_approvals,
    drawn jsonb
  );
  create index on pre_approval_claims (pre_approval_id);
`);
