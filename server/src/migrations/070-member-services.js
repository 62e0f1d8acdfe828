import { script } from '../core/db/sql.js';

export const up = script(`
  create table cover_history (
    seq bigint generated always as identity,
    member_id uuid not null,
    policy_no text not null,
    date date not null,
    kind text not null,
    was text,
    became text,
    primary key (member_id, seq)
  );

  create table form_templates (
    id uuid primary key,
    team text not null,
    title text not null,
    title_ar text,
    description text,
    description_ar text,
    fields jsonb not null,
    created_at timestamptz not null
  );

  create table forms (
    id uuid primary key,
    member_id uuid not null references members,
    template_id uuid not null references form_templates,
    status text not null,
    answers jsonb not null default '{}',
    due_date date,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    submitted_at timestamptz
  );
  create index on forms (member_id, status, created_at);
  create index on forms (status, updated_at, id);
  create unique index on forms (member_id, template_id) where status = 'draft';

  create table reels (
    id uuid primary key,
    lang text not null,
    title text not null,
    transcript text,
    link text,
    duration_sec integer not null,
    size integer not null,
    created_at timestamptz not null
  );
  create index on reels (lang, created_at, id);

  create table offers (
    id uuid primary key,
    category text not null,
    title text not null,
    title_ar text,
    partner text not null,
    partner_ar text,
    terms text not null,
    terms_ar text,
    code text not null,
    valid_to date not null
  );
  create index on offers (valid_to, id);
`);
