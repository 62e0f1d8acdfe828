import { script } from '../core/db/sql.js';

export const up = script(`
  create table callbacks (
    id uuid primary key,
    reference text not null unique,
    user_id uuid not null references users,
    about_id uuid references members,
    topic text not null,
    team text not null,
    record_id uuid,
    record_reference text,
    phone text not null,
    identity_check boolean not null,
    language text not null,
    note text,
    status text not null,
    outcome text,
    urgent boolean not null,
    asap boolean not null,
    preferred_at timestamptz not null,
    window_start timestamptz not null,
    window_end timestamptz not null,
    moved_from timestamptz,
    remind_at timestamptz,
    missed boolean not null,
    attempts integer not null default 0,
    first_call text,
    held_by uuid,
    held_at timestamptz,
    held_until timestamptz,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on callbacks (user_id, created_at, id);
  create index on callbacks (user_id, topic) where status = 'open';
  create index on callbacks (status, window_end, id);
  create index on callbacks (created_at);
  create index on callbacks (remind_at) where remind_at is not null;
  create index on callbacks (held_until) where held_until is not null;
`);
