import { script } from '../core/db/sql.js';

export const up = script(`
  create sequence reference_numbers start 100001;

  create table users (
    id uuid primary key,
    phone text not null,
    language text not null default 'ar',
    preferences jsonb not null default '{}',
    created_at timestamptz not null
  );

  create table members (
    id uuid primary key,
    user_id uuid not null references users,
    member_no text not null,
    member_key text not null unique,
    national_id_hash text unique,
    national_id_sealed bytea,
    relation text not null,
    full_name text not null,
    full_name_ar text,
    date_of_birth date not null,
    gender text not null,
    phone text,
    blood_type text,
    allergies text[] not null default '{}',
    height_cm real,
    consent_at timestamptz
  );
  create index on members (user_id);

  create table covers (
    id uuid primary key,
    member_id uuid not null references members,
    policy_no text not null,
    class text not null,
    network_tier text not null,
    start_date date not null,
    end_date date not null,
    suspended boolean not null default false,
    unique (member_id, policy_no, start_date)
  );
  create index on covers (policy_no, end_date);

  create table benefits (
    id uuid primary key,
    seq bigint generated always as identity,
    policy_no text not null,
    key text not null,
    category text not null,
    category_ar text,
    name text not null,
    name_ar text,
    unique (policy_no, key)
  );

  create table benefit_terms (
    benefit_id uuid not null references benefits,
    period_start date not null,
    limit_amount bigint not null,
    currency text not null,
    copay_pct numeric(5, 2) not null,
    needs_pre_approval boolean not null,
    primary key (benefit_id, period_start)
  );

  create table benefit_usage (
    cover_id uuid not null references covers,
    benefit_id uuid not null references benefits,
    used bigint not null check (used >= 0),
    primary key (cover_id, benefit_id)
  );

  create table bank_accounts (
    user_id uuid primary key references users,
    holder_name text not null,
    bank_name text not null,
    iban_sealed bytea not null,
    iban_hash text not null,
    status text not null,
    updated_at timestamptz not null
  );
  create index on bank_accounts (status, updated_at);

  create table sms_codes (
    seq bigint generated always as identity primary key,
    subject_hash text not null,
    code_hash text not null,
    tries_left integer not null,
    created_at timestamptz not null
  );
  create index on sms_codes (subject_hash, seq);

  create table sessions (
    id uuid primary key,
    user_id uuid not null references users,
    generation integer not null default 0,
    used_generation integer not null default 0,
    rotated_at timestamptz not null,
    ended_at timestamptz
  );
  create index on sessions (user_id);

  create table staff_tokens (
    id uuid primary key,
    name text not null,
    roles text[] not null,
    token_hash text not null unique,
    created_at timestamptz not null,
    revoked_at timestamptz
  );

  create table audit (
    id bigint generated always as identity primary key,
    at timestamptz not null,
    actor_kind text not null,
    actor_id uuid,
    action text not null,
    subject_id uuid,
    member_id uuid,
    data jsonb
  );
  create index on audit (subject_id, id) where subject_id is not null;
  create index on audit (member_id, id) where member_id is not null;

  create table timeline (
    seq bigint generated always as identity,
    subject_id uuid not null,
    at timestamptz not null,
    by text not null,
    event text not null,
    data jsonb not null,
    primary key (subject_id, seq)
  );

  create table notifications (
    seq bigint generated always as identity,
    id uuid not null,
    user_id uuid not null,
    member_id uuid,
    topic text not null,
    kind text not null,
    params jsonb not null,
    link text,
    created_at timestamptz not null,
    delivered_at timestamptz,
    primary key (user_id, created_at, seq)
  );

  create table idempotency (
    actor_id uuid not null,
    key text not null,
    fingerprint text not null,
    answer bytea,
    created_at timestamptz not null,
    primary key (actor_id, key)
  );

  create table demo_sms (
    seq bigint generated always as identity primary key,
    phone text not null,
    body text not null
  );

  create table socket_io_attachments (
    id bigserial unique,
    created_at timestamptz default now(),
    payload bytea
  );
`);
