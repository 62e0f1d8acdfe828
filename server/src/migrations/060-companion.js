import { script } from '../core/db/sql.js';

export const up = script(`
  create table threads (
    id uuid primary key,
    member_id uuid not null references members,
    kind text not null,
    unread integer not null default 0,
    waiting_since timestamptz,
    subject jsonb,
    unique (member_id, kind)
  );
  create index on threads (waiting_since, id) where waiting_since is not null;

  create table chat_messages (
    id uuid primary key,
    seq bigint generated always as identity,
    thread_id uuid not null references threads,
    member_id uuid not null,
    user_id uuid not null,
    sender_role text not null,
    sender_name text,
    body text not null,
    links jsonb not null default '[]',
    intent text,
    language text,
    sent_at timestamptz not null
  );
  create index on chat_messages (thread_id, seq);

  create table programs (
    id uuid primary key,
    member_id uuid not null references members,
    condition_id uuid,
    template text,
    name text not null,
    name_ar text,
    created_at timestamptz not null,
    ended_at timestamptz
  );
  create unique index on programs (member_id, template) where ended_at is null;

  create table steps (
    id uuid primary key,
    seq bigint generated always as identity,
    program_id uuid not null references programs,
    member_id uuid not null,
    title text not null,
    title_ar text,
    link text,
    due_date date,
    done_on date
  );
  create index on steps (program_id);

  create table interventions (
    id uuid primary key,
    seq bigint generated always as identity,
    member_id uuid not null references members,
    text text not null,
    text_ar text,
    sent_by text not null,
    sent_at timestamptz not null,
    acknowledged_at timestamptz
  );
  create index on interventions (member_id, seq);
  create index on interventions (member_id) where acknowledged_at is null;
  create index on interventions (seq) where acknowledged_at is null;

  create table articles (
    id uuid primary key,
    seq bigint generated always as identity,
    kind text not null,
    lang text not null,
    title text not null,
    body text not null,
    keywords text,
    updated_at timestamptz not null
  );
  create index on articles (lang, seq);
`);
