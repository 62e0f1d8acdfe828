import { script } from '../core/db/sql.js';

export const up = script(`
  create table import_runs (
    id uuid primary key,
    kind text not null,
    dry_run boolean not null,
    staff_name text not null,
    status text not null default 'reading',
    rows integer not null default 0,
    percent_read integer not null default 0,
    created integer,
    updated integer,
    unchanged integer,
    created_at timestamptz not null
  );
  create index on import_runs (created_at, id);
  create index on import_runs (status, created_at);

  create table import_batches (
    run_id uuid not null references import_runs,
    rows json not null
  );
  create index on import_batches (run_id);

  -- A FHIR resource that was taken in, and the claim or pre-approval that it made or decided.
  create table fhir_resources (
    key text primary key,
    digest text not null,
    member_id uuid not null references members,
    resource_id text,
    use text not null,
    record_id uuid not null,
    services jsonb,
    pre_auth_ref text
  );
  create index on fhir_resources (member_id);

  create index on sms_codes (created_at);
  create index on idempotency (created_at);
  create index on sessions (rotated_at);
`);
